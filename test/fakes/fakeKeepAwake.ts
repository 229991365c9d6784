export function createFakeKeepAwake() {
  const keepAwake = {
    isEnabled: false,
    setKeepAwake(isEnabled) {
      keepAwake.isEnabled = isEnabled;
    },
  };
  return keepAwake;
}
