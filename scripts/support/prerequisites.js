const { spawnSync } = require('node:child_process');
const which = require('which');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean)
  );
}

const PREREQUISITES = {
  firebase: {
    isPresent: () => which.sync('firebase', { nothrow: true }),
    message:
      'The Firebase CLI is not on PATH. Install it with `npm install --global firebase-tools@14`.',
  },
  java: {
    // macOS ships a `java` that only reports that Java is missing.
    isPresent: () => spawnSync('java', ['-version']).status === 0,
    message: 'Java is not on PATH. The Firestore emulator needs JDK 17 or newer.',
  },
  chromium: {
    isPresent: findChromium,
    message: 'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to Chromium or Chrome.',
  },
};

/** Exits with one line for the first of `names` that is missing. */
function requirePrerequisites(names) {
  const missing = names.map((name) => PREREQUISITES[name]).find(({ isPresent }) => !isPresent());
  if (!missing) return;
  console.error(missing.message);
  process.exit(1);
}

module.exports = { findChromium, requirePrerequisites };
