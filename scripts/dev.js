const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { runWithEmulators } = require('./support/runWithEmulators');

// Phones keep their own copy of the data, so the emulators must keep theirs between runs.
const DATA_DIRECTORY = '.dev-data';

// The export on exit finds its emulators through a file in TMPDIR, which a test run would replace.
process.env.TMPDIR = path.join(os.tmpdir(), 'setout-dev');
fs.mkdirSync(process.env.TMPDIR, { recursive: true });

const isLan = process.argv.includes('--lan');
const importArguments = fs.existsSync(DATA_DIRECTORY) ? ['--import', DATA_DIRECTORY] : [];

runWithEmulators(`node scripts/serveApp.js ${isLan ? '--lan' : '--localhost'}`, {
  host: isLan ? '0.0.0.0' : undefined,
  usesConfiguredPorts: true,
  firebaseArguments: [...importArguments, `--export-on-exit=${DATA_DIRECTORY}`],
  onMail: ({ to, subject, text }) =>
    console.log(`Mail to ${to}: ${subject}`, text.match(/\S+:\/\/\S+/)?.[0] ?? ''),
}).then(process.exit);
