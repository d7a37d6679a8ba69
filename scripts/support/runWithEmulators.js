const { spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const path = require('node:path');
const getPort = require('get-port');
const { startMailInbox } = require('../../dev/mailInbox');
const { PROJECT_ID } = require('../../dev/projectId');
const baseConfig = require('../../firebase.dev.json');
const { requirePrerequisites } = require('./prerequisites');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const LOOPBACK = '127.0.0.1';
const PUBLIC_EMULATORS = ['auth', 'firestore', 'functions'];
const INTERNAL_EMULATORS = ['hub', 'logging', 'eventarc', 'tasks'];

async function createEmulatorConfig({ host, usesConfiguredPorts }) {
  const emulators = { ...baseConfig.emulators };
  for (const name of PUBLIC_EMULATORS) {
    emulators[name] = { host, port: usesConfiguredPorts ? emulators[name].port : await getPort() };
  }
  for (const name of INTERNAL_EMULATORS)
    emulators[name] = { host: LOOPBACK, port: await getPort() };
  emulators.firestore.websocketPort = await getPort();
  return { ...baseConfig, emulators };
}

/**
 * Runs the shell `command` while the emulators and the mail inbox are up, and resolves to its exit
 * code. Ports are free ones unless `usesConfiguredPorts`, so tests can run beside `npm run dev`.
 */
async function runWithEmulators(
  command,
  { host = LOOPBACK, usesConfiguredPorts = false, firebaseArguments = [], onMail } = {},
) {
  requirePrerequisites(['firebase', 'java']);
  const config = await createEmulatorConfig({ host, usesConfiguredPorts });
  // The CLI resolves the config's paths against its directory.
  const configPath = path.join(ROOT_DIRECTORY, `.firebase.${process.pid}.json`);
  fs.writeFileSync(configPath, JSON.stringify(config));
  const inbox = await startMailInbox({ onMail });
  const env = {
    ...process.env,
    EXPO_PUBLIC_AUTH_EMULATOR_PORT: config.emulators.auth.port,
    EXPO_PUBLIC_FIRESTORE_EMULATOR_PORT: config.emulators.firestore.port,
    EXPO_PUBLIC_FUNCTIONS_EMULATOR_PORT: config.emulators.functions.port,
    MAIL_INBOX_SMTP_PORT: inbox.smtpPort,
    MAIL_INBOX_URL: inbox.url,
    PREVIEW_PORT: await getPort(),
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    // Stops the Admin SDK from probing for a cloud metadata server.
    METADATA_SERVER_DETECTION: 'none',
  };
  const options = [
    '--config',
    configPath,
    '--project',
    PROJECT_ID,
    '--only',
    PUBLIC_EMULATORS.join(),
    '--log-verbosity',
    'QUIET',
  ];
  const firebase = spawn(
    'firebase',
    ['emulators:exec', ...options, ...firebaseArguments, command],
    { cwd: ROOT_DIRECTORY, env, stdio: 'inherit' },
  );
  // Ctrl-C reaches the whole process group; this process stays until the emulators have stopped.
  process.on('SIGINT', () => console.log('Stopping…'));
  process.on('SIGTERM', () => firebase.kill('SIGTERM'));
  const [exitCode] = await once(firebase, 'exit');
  fs.rmSync(configPath);
  inbox.stop();
  return exitCode ?? 1;
}

module.exports = { runWithEmulators };
