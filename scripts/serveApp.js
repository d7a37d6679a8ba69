// Runs inside the emulators of `npm run dev`: seeds them once, then starts Metro with the arguments.
require('./support/registerBabel');
const { spawn } = require('node:child_process');
const { EMULATOR_PORTS } = require('../dev/emulators');
const { PROJECT_ID } = require('../dev/projectId');
const { accountExists } = require('../dev/seed/emulatorAdmin');
const { seedSampleFirm } = require('../dev/seed/seedSampleFirm');
const { TEST_LOGINS, TEST_PASSWORD } = require('../dev/testLogins');

const AUTH_MAIL_URL = `http://127.0.0.1:${EMULATOR_PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;
const POLL_INTERVAL_MS = 1000;
const printedLinks = new Set();

// The Auth emulator sends no mail, so its verification and reset links are printed instead.
async function printAuthLinks() {
  const { oobCodes } = await (await fetch(AUTH_MAIL_URL)).json();
  for (const { email, oobLink, requestType } of oobCodes) {
    const query = requestType === 'PASSWORD_RESET' ? '&newPassword=CHOOSE_ONE' : '';
    if (!printedLinks.has(oobLink)) console.log(`Mail to ${email}: ${oobLink}${query}`);
    printedLinks.add(oobLink);
  }
}

async function serveApp() {
  if (!(await accountExists(TEST_LOGINS.owner.email)))
    await seedSampleFirm({ emailDomain: 'example.com' });
  for (const [role, { email }] of Object.entries(TEST_LOGINS))
    console.log(`Test login (${role}): ${email} / ${TEST_PASSWORD}`);

  const pollTimer = setInterval(printAuthLinks, POLL_INTERVAL_MS);
  // Metro receives Ctrl-C too, and its exit ends this process.
  process.on('SIGINT', () => clearInterval(pollTimer));
  spawn('expo', ['start', 'dev', '--go', ...process.argv.slice(2)], { stdio: 'inherit' }).on(
    'exit',
    (exitCode) => process.exit(exitCode ?? 0),
  );
}

serveApp();
