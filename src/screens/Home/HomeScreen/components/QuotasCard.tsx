export function QuotasCard() {
  return null;
}
