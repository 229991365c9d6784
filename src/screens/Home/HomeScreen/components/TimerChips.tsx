export function TimerChips() {
  return null;
}
