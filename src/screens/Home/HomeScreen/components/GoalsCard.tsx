export function GoalsCard() {
  return null;
}
