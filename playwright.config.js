const { defineConfig } = require('@playwright/test');
const { findChromium, requirePrerequisites } = require('./scripts/support/prerequisites');

requirePrerequisites(['chromium']);

const port = Number(process.env.PREVIEW_PORT);

module.exports = defineConfig({
  timeout: 300000,
  expect: { timeout: 30000 },
  workers: 1,
  reporter: [['list'], ['./tests/support/browser/screenshotIndexReporter.js']],
  projects: [
    { name: 'e2e', testDir: 'tests/e2e', testMatch: '*.spec.js' },
    { name: 'screenshots', testDir: 'tests/screenshots', testMatch: '*.scene.js' },
    { name: 'scale', testDir: 'tests/scale', testMatch: '*.bench.js' },
  ],
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: 'en-GB',
    actionTimeout: 30000,
    navigationTimeout: 240000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // The Firestore SDK probes a Google host after a connection error; no test may leave this machine.
      args: [
        '--disable-quic',
        '--disable-background-networking',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
  webServer: {
    command: `expo start dev --port ${port}`,
    port,
    timeout: 180000,
    env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
});
