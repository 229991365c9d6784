export function DayReview() {
  return null;
}
