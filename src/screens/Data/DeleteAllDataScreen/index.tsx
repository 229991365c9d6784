export function DeleteAllDataScreen() {
  return null;
}
