export function GoalsScreen() {
  return null;
}
