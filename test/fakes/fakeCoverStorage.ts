export function createFakeCoverStorage() {
  return {};
}
