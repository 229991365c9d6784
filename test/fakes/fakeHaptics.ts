export function createFakeHaptics() {
  /** `{ pattern, playedAtMs }` for each call, oldest first. */
  const vibrations = [];

  return {
    vibrations,
    playImpact: jest.fn(),
    playPattern: pattern => vibrations.push({ pattern, playedAtMs: Date.now() }),
  };
}
