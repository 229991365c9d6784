export function createFakeKeepAwake() {
  return {};
}
