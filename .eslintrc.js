/** Each layer may import only the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['hooks', 'context'],
  ['stores'],
  ['repositories'],
  ['services'],
  ['domain'],
];

const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-bootsplash',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-permissions',
  'react-native-share',
  'react-native-view-shot',
].map(name => ({ name, message: 'Import native-only libraries in src/services/device.' }));

const ICON_PACKAGE_ROOT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'The package root adds 2.2 MB of bytecode. Import lucide-react-native/icons/<name>.',
};

const MOMENT = { name: 'moment', message: 'Use src/domain/dates or src/i18n/formatters.' };

const toPaths = directories => directories.map(directory => `./src/${directory}`);

const restrictImports = (paths, patterns = []) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { paths, patterns }],
});

const zones = [
  { target: './src/screens', from: './src/navigation', except: ['./types.ts'] },
  ...LAYERS.slice(2).map((layer, index) => ({
    target: toPaths(layer),
    from: toPaths(LAYERS.slice(0, index + 2).flat()),
  })),
  {
    target: './src/components/organisms',
    from: toPaths(['navigation', 'screens', 'repositories']),
  },
  {
    target: toPaths([
      'components/atoms',
      'components/molecules',
      'components/templates',
      'components/charts',
      'theme',
      'i18n',
    ]),
    from: toPaths(['navigation', 'screens', 'hooks', 'context', 'stores', 'repositories']),
  },
  { target: toPaths(['domain', 'repositories']), from: toPaths(['components', 'theme', 'i18n']) },
  { target: ['./src/!(services)/**', './App.tsx', './dev'], from: './src/services/device' },
  ...listScreenDirectories().map(directory => ({
    target: `./src/screens/${directory}`,
    from: './src/screens',
    except: [`./${directory}`],
  })),
  { target: ['./src', './App.tsx', './index.js'], from: ['./dev', './test'] },
];

/** Returns each `<Area>/<Screen>` directory under src/screens. */
function listScreenDirectories() {
  const { readdirSync } = require('node:fs');
  const root = `${__dirname}/src/screens`;
  return readdirSync(root).flatMap(area =>
    readdirSync(`${root}/${area}`).map(screen => `${area}/${screen}`),
  );
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android', 'ios', 'build', 'vendor', '!.eslintrc.js', '!.prettierrc.js'],
  settings: { 'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } } },
  rules: {
    'import/no-duplicates': 'error',
    'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'never' }],
  },
  overrides: [
    {
      files: ['*.mjs'],
      env: { node: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['src/**', 'App.tsx', 'index.js', 'dev/**'],
      excludedFiles: ['*.test.*'],
      rules: { 'import/no-restricted-paths': ['error', { zones }] },
    },
    {
      files: ['src/**/*.{ts,tsx}', 'App.tsx'],
      excludedFiles: ['*.test.*'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        'no-console': 'error',
        'react-native/no-color-literals': 'error',
        ...restrictImports([...NATIVE_ONLY_PACKAGES, ICON_PACKAGE_ROOT, MOMENT]),
      },
    },
    { files: ['src/services/logger.ts'], rules: { 'no-console': 'off' } },
    { files: ['src/services/device/**'], rules: restrictImports([ICON_PACKAGE_ROOT, MOMENT]) },
    { files: ['src/i18n/formatters.ts'], rules: restrictImports(NATIVE_ONLY_PACKAGES) },
    { files: ['src/domain/**'], rules: restrictImports([MOMENT], ['*react*', 'zustand']) },
    { files: ['src/domain/dates/**'], rules: restrictImports([], ['*react*', 'zustand']) },
  ],
};
