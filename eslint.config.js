const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer imports only from its own and later ones.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['features'],
  ['components', 'hooks', 'services'],
  ['domain'],
  ['utils', 'constants'],
];
const TOOLING_DIRECTORIES = ['dev', 'tests', 'scripts'];
const APP_FILES = [
  'App.js',
  'index.js',
  ...LAYERS.flat().map((directory) => `${directory}/**/*.js`),
];
const TEST_FILES = ['**/*.test.js', 'tests/**/*.js'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
  })),
  {
    target: ['App.js', 'index.js', 'functions', 'media-server', ...LAYERS.flat()],
    from: TOOLING_DIRECTORIES,
  },
];

const HERMES_MESSAGE = 'Hermes does not provide this on both platforms.';
const MISSING_IN_HERMES = [
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['toSorted', 'formatToParts', 'formatRange'].map((property) => ({ property })),
];

const WHOLE_PACKAGE_IMPORTS = ['date-fns', '@expo/vector-icons', '@expo-google-fonts/inter'].map(
  (name) => ({
    name,
    message: 'Import the single module, to keep the bundle small.',
  }),
);
const FIREBASE_IMPORTS = {
  regex: '^@?firebase(/|$)',
  message: 'Only services/firebase/ imports Firebase.',
};
const REACT_IMPORTS = {
  regex: '^(react|expo|@expo|@react)',
  message: 'This layer is free of React and Expo.',
};
const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', { paths: WHOLE_PACKAGE_IMPORTS, patterns }],
});

module.exports = [
  { ignores: ['dist/', 'screenshots/', 'test-results/', '**/.expo/'] },
  ...expoConfig,
  {
    // Parsing dependencies for these rules would take most of the lint time.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'no-unused-vars': ['error', { args: 'none', ignoreRestSiblings: true }],
      'no-empty': 'error',
    },
  },
  {
    files: [...APP_FILES, 'functions/**/*.js', 'media-server/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(FIREBASE_IMPORTS),
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(notation|signDisplay)$/]', message: HERMES_MESSAGE },
      ],
    },
  },
  { files: ['services/firebase/*.js'], rules: restrictImports() },
  {
    files: ['{domain,utils,constants}/**/*.js'],
    ignores: TEST_FILES,
    rules: restrictImports(FIREBASE_IMPORTS, REACT_IMPORTS),
  },
  {
    files: ['*.config.js', '{dev,scripts,functions,media-server,plugins}/**/*.js', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
];
