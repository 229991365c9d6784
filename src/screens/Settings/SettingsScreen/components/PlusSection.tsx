export function PlusSection() {
  return null;
}
