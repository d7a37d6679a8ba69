// Exports the release entry for iOS and Android into dist/, and checks what the bundles hold.
const assert = require('node:assert');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { RELEASE_ENVIRONMENT } = require('../tests/support/releaseEnvironment');

const OUTPUT_DIRECTORY = path.join(__dirname, '../dist');
const MAX_BUNDLE_BYTES = 8.5e6;
// Ionicons and four weights of Inter.
const FONT_COUNT = 5;
const TOOLING_PATTERN = /^\/?(dev|tests|scripts)\//;
// Expo ships no Hermes compiler for Linux on Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

const readJson = (relativePath) =>
  JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));

function checkPlatform(platform, { bundle, assets }) {
  const { sources } = readJson(`${bundle}.map`);
  const byteCount = fs.statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules`);
  assert(sources.includes('/App.js'), `${platform} source map does not list /App.js`);
  assert.deepEqual(
    sources.filter((source) => TOOLING_PATTERN.test(source)),
    [],
    `${platform} bundle holds dev or test code`,
  );
  assert.equal(
    assets.filter(({ ext }) => ext === 'ttf').length,
    FONT_COUNT,
    `${platform} bundle holds an unexpected font`,
  );
  assert(byteCount <= MAX_BUNDLE_BYTES, `${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}

// Metro caches inlined variables, so the placeholders must stay out of the cache of real builds.
const cacheDirectory = path.join(os.tmpdir(), 'setout-release-check');
fs.mkdirSync(cacheDirectory, { recursive: true });

execFileSync(
  'expo',
  [
    'export',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ],
  {
    env: { ...RELEASE_ENVIRONMENT, ...process.env, TMPDIR: cacheDirectory },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);
const { fileMetadata } = readJson('metadata.json');
for (const platform of ['ios', 'android']) checkPlatform(platform, fileMetadata[platform]);
