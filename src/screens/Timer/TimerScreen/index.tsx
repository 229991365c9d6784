export function TimerScreen() {
  return null;
}
