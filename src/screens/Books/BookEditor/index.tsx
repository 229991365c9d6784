export function BookEditor() {
  return null;
}
