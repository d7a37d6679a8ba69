const express = require('express');
const { createAuthorizer } = require('./createAuthorizer');
const { createDiskStore } = require('./createDiskStore');
const { createHttpError } = require('./httpError');
const { parseKey, parsePrefix } = require('./keys');
const { createUrlSigner, isSameSecret } = require('./signatures');

const MAX_UPLOAD_BYTES = 100 * 1024 * 1024;

// Uploads are untrusted, so a browser must never render one.
const DOWNLOAD_HEADERS = {
  'Content-Type': 'application/octet-stream',
  'Content-Disposition': 'attachment',
  'X-Content-Type-Options': 'nosniff',
  'Cache-Control': 'private, no-store',
};

const getBearerToken = (request) => request.get('Authorization')?.replace(/^Bearer /, '') ?? '';
const getKey = (request) => parseKey(request.params.segments.join('/'));

// Node reads no more of a body than its Content-Length, so checking the header bounds the file.
function checkUploadSize(request) {
  const contentLength = request.get('Content-Length');
  if (contentLength === undefined) throw createHttpError(411, 'Content-Length is required');
  if (Number(contentLength) > MAX_UPLOAD_BYTES)
    throw createHttpError(413, `Content-Length exceeds ${MAX_UPLOAD_BYTES} bytes`);
}

function handleError(error, request, response, next) {
  // An upload that the phone abandoned has nobody left to answer.
  if (request.readableAborted) return;
  if (response.headersSent) return next(error);
  if (!error.status) console.error(error);
  response
    .status(error.status ?? 500)
    .json({ error: error.status ? error.message : 'internal error' });
}

/** `documentsUrl` is Firestore's REST root. `serviceToken` authenticates the Cloud Functions. */
function createMediaApp({ directory, auth, documentsUrl, serviceToken, getTime = Date.now }) {
  const store = createDiskStore(directory);
  const { authorizeRead, authorizeWrite } = createAuthorizer({ auth, documentsUrl });
  const signer = createUrlSigner(getTime);
  const app = express().disable('x-powered-by');

  app.put('/media/*segments', async (request, response) => {
    const parsedKey = getKey(request);
    checkUploadSize(request);
    await authorizeWrite(getBearerToken(request), parsedKey);
    await store.write(parsedKey.key, request);
    response.sendStatus(204);
  });

  app.delete('/media/*segments', async (request, response) => {
    const parsedKey = getKey(request);
    await authorizeWrite(getBearerToken(request), parsedKey);
    await store.remove(parsedKey.key);
    response.sendStatus(204);
  });

  app.get('/links/*segments', async (request, response) => {
    const parsedKey = getKey(request);
    const { key } = parsedKey;
    await authorizeRead(getBearerToken(request), parsedKey);
    if (!store.exists(key)) throw createHttpError(404, 'no media at key');
    response
      .set('Cache-Control', 'no-store')
      .json({ path: `/downloads/${key}?${signer.createQuery(key)}` });
  });

  app.get('/downloads/*segments', (request, response) => {
    const { key } = getKey(request);
    if (!signer.isValidQuery(key, request.query))
      throw createHttpError(403, 'signature is invalid or expired');
    response.set(DOWNLOAD_HEADERS).sendFile(key, { root: store.directory });
  });

  app.delete('/prefixes/*segments', async (request, response) => {
    if (!isSameSecret(getBearerToken(request), serviceToken))
      throw createHttpError(401, 'Authorization must carry the service token');
    await store.remove(parsePrefix(request.params.segments.join('/')));
    response.sendStatus(204);
  });

  return app.use(handleError);
}

module.exports = { createMediaApp };
