const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'uuid',
  'color',
];

const COMMON_OPTIONS = {
  setupFilesAfterEnv: ['<rootDir>/testing/setUpWarnings.js'],
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    // Prebuilt, and the largest module.
    '/ReactFabric-dev\\.js$',
  ],
};

const NATIVE_TEST_PATTERN = 'src/(adapters|components|hooks|navigation|screens)/.*\\.test\\.js$';

const createTransformer = (caller) => [
  'babel-jest',
  { caller: { name: 'metro', bundler: 'jest', ...caller } },
];

const createNativeProject = (platform) => ({
  ...COMMON_OPTIONS,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // As in a build, the React Compiler processes the app's modules and not the libraries'.
  transform: {
    '/node_modules/.+\\.[jt]sx?$': createTransformer({ platform, isNodeModule: true }),
    '\\.[jt]sx?$': createTransformer({ platform, supportsReactCompiler: true }),
  },
  setupFiles: ['<rootDir>/testing/setUpNativeMocks.js'],
  testMatch: ['<rootDir>/src/{adapters,components,hooks,navigation,screens}/**/*.test.js'],
});

const NODE_PROJECT = { ...COMMON_OPTIONS, displayName: 'node', testEnvironment: 'node' };

module.exports = {
  testTimeout: 60000,
  maxWorkers: 2,
  projects: process.env.LARGE_TESTS
    ? [{ ...NODE_PROJECT, testMatch: ['<rootDir>/**/*.large.test.js'] }]
    : [
        {
          ...NODE_PROJECT,
          testMatch: ['<rootDir>/**/*.test.js'],
          testPathIgnorePatterns: ['/node_modules/', '\\.large\\.', NATIVE_TEST_PATTERN],
        },
        createNativeProject('android'),
        createNativeProject('ios'),
      ],
};
