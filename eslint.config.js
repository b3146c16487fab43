const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'services',
  'database',
  'i18n',
  'domain',
  'constants',
  'utils',
];
const SHIPPED_FILES = ['index.js', 'App.js', 'src/**/*.js'];
const TEST_FILES = ['**/*.test.js', 'testing/**/*.js'];

// Browser globals that React Native and Expo also install.
const PORTABLE_GLOBALS = new Set([
  'AbortController',
  'TextDecoder',
  'TextEncoder',
  'atob',
  'btoa',
  'clearInterval',
  'clearTimeout',
  'console',
  'setInterval',
  'setTimeout',
]);
const BROWSER_GLOBALS = Object.keys(globals.browser).filter((name) => !PORTABLE_GLOBALS.has(name));

// Node implements these, so no test fails on them.
const APIS_MISSING_ON_HERMES = [
  ...['toSorted', 'toBase64', 'fromBase64', 'toHex', 'fromHex', 'throwIfAborted'].map(
    (property) => ({ property }),
  ),
  ...['isWellFormed', 'toWellFormed', 'union', 'intersection', 'difference', 'isSubsetOf'].map(
    (property) => ({ property }),
  ),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Promise', property: 'withResolvers' },
  { object: 'Promise', property: 'try' },
];

const UNGUARDED_CONTROLS = {
  'react-native': ['Button', 'Pressable', 'TouchableHighlight', 'TouchableOpacity'],
  'react-native-paper': ['Button', 'Chip', 'FAB', 'IconButton', 'List', 'TouchableRipple'],
};

const getLayerPaths = (layers) => layers.map((layer) => `./src/${layer}`);

const IMPORT_ZONES = [
  ...LAYERS.map((layer, layerIndex) => ({
    target: `./src/${layer}`,
    from: getLayerPaths([...LAYERS.slice(0, layerIndex), 'adapters']),
  })),
  { target: './src/adapters', from: getLayerPaths(LAYERS.slice(0, LAYERS.indexOf('domain'))) },
  { target: './App.js', from: './src/adapters' },
  { target: ['./index.js', './App.js', './src'], from: ['./dev', './testing', './bench', './e2e'] },
];

module.exports = defineConfig([
  globalIgnores(['android', 'ios', '**/dist', '**/.expo', 'test-results', 'playwright-report']),
  expoConfig,
  {
    rules: {
      'no-empty': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS, 'Buffer', 'Intl', '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...APIS_MISSING_ON_HERMES.map((api) => ({ ...api, message: 'Not available on Hermes.' })),
      ],
    },
  },
  {
    files: ['src/**/*.js'],
    ignores: [...TEST_FILES, 'src/adapters/**', 'src/components/common/Touchable.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...Object.entries(UNGUARDED_CONTROLS).map(([name, importNames]) => ({
          name,
          importNames,
          message: 'Build controls on Touchable, which absorbs double taps.',
        })),
      ],
    },
  },
  { ignores: SHIPPED_FILES, languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
]);
