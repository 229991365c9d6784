export function PlansCard() {
  return null;
}
