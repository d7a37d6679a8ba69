// Keeps Node's fetch, which reaches the emulators; Expo's needs its native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const ES_MODULE_PACKAGES = ['uuid', 'supercluster', 'kdbush'];
const PHONE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify',
  '@bugsnag',
];
const ignorePackagesExcept = (names) => [
  `/node_modules/(?!(${names.join('|')}))`,
  '/node_modules/@react-native/babel-preset/',
];
const matchTests = (...patterns) => patterns.map((pattern) => `<rootDir>/${pattern}/**/*.test.js`);

const COMPONENT_TESTS = matchTests(
  '{components,hooks,navigation,screens}',
  'features/*/{components,hooks}',
  'services/device',
  'tests/release',
);
const UNIT_TESTS = matchTests(
  '{domain,utils,dev,scripts,functions,media-server}',
  'features/*/services',
  'services/!(device)',
  'tests/{contracts,documents}',
);

const SHARED = {
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  setupFilesAfterEnv: [
    '<rootDir>/tests/support/setupCleanup.js',
    '<rootDir>/tests/support/setupFetch.js',
  ],
};

function createNodeProject(displayName, testMatch) {
  return {
    ...SHARED,
    displayName,
    testMatch,
    testEnvironment: 'node',
    transform: {
      '\\.js$': [
        'babel-jest',
        { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
      ],
    },
    transformIgnorePatterns: ignorePackagesExcept(ES_MODULE_PACKAGES),
  };
}

function createPhoneProject(displayName, platform, testMatch, setupFiles = []) {
  return {
    ...SHARED,
    displayName,
    testMatch,
    preset: `jest-expo/${platform}`,
    resolver: '<rootDir>/tests/support/resolver.js',
    transformIgnorePatterns: ignorePackagesExcept([...ES_MODULE_PACKAGES, ...PHONE_PACKAGES]),
    setupFilesAfterEnv: [
      ...SHARED.setupFilesAfterEnv,
      '<rootDir>/tests/support/setupPhone.js',
      ...setupFiles,
    ],
  };
}

module.exports = {
  // With a cold cache, the first test of a file also pays for transforming React Native.
  testTimeout: 300000,
  projects: [
    createNodeProject('unit', UNIT_TESTS),
    createPhoneProject('ios', 'ios', COMPONENT_TESTS),
    createPhoneProject('android', 'android', COMPONENT_TESTS),
    createNodeProject('rules', matchTests('tests/rules')),
    createNodeProject('sync', matchTests('tests/sync')),
    createNodeProject('server', matchTests('tests/server')),
    createPhoneProject('acceptance', 'ios', matchTests('tests/acceptance'), [
      '<rootDir>/tests/support/setupAcceptance.js',
    ]),
  ],
};
