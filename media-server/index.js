const path = require('node:path');
const { initializeApp } = require('firebase-admin/app');
const { getAuth } = require('firebase-admin/auth');
const { createMediaApp } = require('./createMediaApp');

const MIN_TOKEN_LENGTH = 32;
// 100 MB over a weak mobile connection outlasts Node's default of 5 minutes.
const REQUEST_TIMEOUT_MS = 60 * 60 * 1000;

function requireVariable(name, minLength = 1) {
  if (process.env[name]?.length >= minLength) return process.env[name];
  console.error(
    minLength > 1
      ? `${name} must be set to at least ${minLength} characters.`
      : `${name} must be set.`,
  );
  process.exit(1);
}

const projectId = requireVariable('FIREBASE_PROJECT_ID');
const host = process.env.HOST ?? '127.0.0.1';
const port = process.env.PORT ?? 8787;

const app = createMediaApp({
  serviceToken: requireVariable('MEDIA_SERVICE_TOKEN', MIN_TOKEN_LENGTH),
  directory: path.resolve(requireVariable('MEDIA_DIRECTORY')),
  auth: getAuth(initializeApp({ projectId })),
  documentsUrl: `https://firestore.googleapis.com/v1/projects/${projectId}/databases/(default)/documents`,
});

const server = app.listen(port, host, (error) => {
  if (error) throw error;
  console.log(`Media server listening on ${host}:${port}`);
});
server.requestTimeout = REQUEST_TIMEOUT_MS;
