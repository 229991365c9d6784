export function PurchaseScreen() {
  return null;
}
