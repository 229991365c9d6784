export function GoalEditor() {
  return null;
}
