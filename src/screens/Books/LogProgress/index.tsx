export function LogProgress() {
  return null;
}
