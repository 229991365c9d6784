export function SubjectTrend() {
  return null;
}
