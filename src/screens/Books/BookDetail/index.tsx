export function BookDetail() {
  return null;
}
