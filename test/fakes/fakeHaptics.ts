export function createFakeHaptics() {
  /** `{ pattern, playedAtMs }` for each call, oldest first. */
  const vibrations = [];

  const haptics = {
    vibrations,
    isMuted: false,
    isRingerMuted: async () => haptics.isMuted,
    playImpact: jest.fn(),
    playPattern: pattern => vibrations.push({ pattern, playedAtMs: Date.now() }),
  };
  return haptics;
}
