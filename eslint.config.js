const assert = require('node:assert');
const { readdirSync } = require('node:fs');

const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

const SOURCE_EXTENSIONS = ['.ts', '.tsx'];

// The directories of src/, from the top layer down. A directory imports only from itself and from
// lower layers, types included. Every directory must be listed.
const LAYERS = [
  ['ui', 'platform'],
  ['ads', 'backup', 'browse', 'list-import', 'lyrics', 'purchase', 'videos', 'voice'],
  ['account', 'favorites', 'history', 'queue'],
  ['search'],
  ['catalog'],
  ['settings', 'songs'],
  ['i18n', 'storage'],
  ['services'],
  ['api'],
  ['logging'],
];

const unlistedDirectories = readdirSync(`${__dirname}/src`, { withFileTypes: true })
  .filter(entry => entry.isDirectory() && !LAYERS.flat().includes(entry.name))
  .map(entry => entry.name);
assert.deepEqual(unlistedDirectories, [], `Add src/${unlistedDirectories[0]} to LAYERS`);

const LAYER_ZONES = LAYERS.flatMap((directories, layerIndex) =>
  directories.map(directory => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...LAYERS.slice(layerIndex + 1).flat()].map(name => `./${name}`),
    message: `src/${directory} imports only from lower layers; see LAYERS in eslint.config.js.`,
  })),
);

const IMPORT_ZONES = [
  ...LAYER_ZONES,
  {
    target: './src',
    from: ['./bench', './dev', './scripts', './test'],
    message: 'The release must build without development code.',
  },
  {
    target: './src/App.tsx',
    from: './src/platform',
    message: 'Only an entry point imports src/platform. Use an interface in src/services.',
  },
  {
    target: [
      './src/favorites',
      './src/history',
      './src/queue',
      './src/settings',
      './src/songs/saved-song.ts',
    ],
    from: './src/api',
    message: "The user's data has its own types, so that an API change cannot invalidate it.",
  },
];

const MISSING_ON_HERMES = 'It is not available in React Native on Hermes.';
const RESTRICTED_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'DOMException',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'process',
  'structuredClone',
  'window',
].map(name => ({ name, message: MISSING_ON_HERMES }));
const RESTRICTED_PROPERTIES = [
  { object: 'AbortSignal' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { property: 'throwIfAborted' },
].map(restriction => ({ ...restriction, message: MISSING_ON_HERMES }));

const LUCIDE_BARREL_IMPORTS = ['lucide-react-native', 'lucide-react-native/icons'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'This bundles every icon. Import lucide-react-native/icons/<name>.',
}));
const RAW_TEXT_IMPORT = {
  name: 'react-native',
  importNames: ['Text'],
  allowTypeImports: true,
  message: 'Use AppText, which applies the text scale.',
};

module.exports = [
  { ignores: ['android', 'build', 'ios', 'server', 'src/api/generated', 'test-results'] },
  ...reactNativeConfig,
  {
    rules: {
      // Hash functions and the search index operate on bits.
      'no-bitwise': 'off',
      'no-restricted-imports': ['error', ...LUCIDE_BARREL_IMPORTS],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    plugins: { import: importPlugin },
    settings: {
      'import/extensions': SOURCE_EXTENSIONS,
      'import/resolver': { node: { extensions: SOURCE_EXTENSIONS } },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-console': 'error',
      'no-restricted-globals': ['error', ...RESTRICTED_GLOBALS],
      'no-restricted-properties': ['error', ...RESTRICTED_PROPERTIES],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/ui/components/AppText.tsx'],
    rules: { 'no-restricted-imports': ['error', ...LUCIDE_BARREL_IMPORTS, RAW_TEXT_IMPORT] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/ui/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
          message: 'Define colors in src/ui/theme.',
        },
      ],
    },
  },
  {
    files: ['test/**/*.test.{ts,tsx}'],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', '**.assert'] }] },
  },
  {
    files: ['test/e2e/**'],
    // Playwright's `expect` takes a message as its second argument.
    rules: { 'jest/valid-expect': 'off' },
  },
];
