export function BookQuotaDays() {
  return null;
}
