export function TestEditor() {
  return null;
}
