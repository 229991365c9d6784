// A zone with DST and a negative UTC offset exposes date arithmetic that depends on the zone.
process.env.TZ = 'America/New_York';

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'gifted-charts-core',
  'lucide-react-native',
  'nanoid',
  '@exodus/bytes',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    testMatch,
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  // With a cold cache, React Native's lazily loaded modules are transformed inside the first test.
  testTimeout: 60_000,
  // A worker's heap grows with each flow suite, so it is restarted at this size.
  workerIdleMemoryLimit: '700MB',
  projects: [
    createProject('ios', ['<rootDir>/{src,dev,test}/**/*.test.{ts,tsx}']),
    // Only these flows are repeated: the acceptance checks, and those that depend on `Platform.OS`.
    createProject('android', ['<rootDir>/test/{acceptance,platform}/**/*.test.tsx']),
  ],
};
