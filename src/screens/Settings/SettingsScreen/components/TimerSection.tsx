export function TimerSection() {
  return null;
}
