const { createHttpError } = require('./httpError');

const FIRESTORE_TIMEOUT_MS = 15000;

/**
 * Decides access by reading the key's project or company from Firestore with the caller's own ID
 * token, so the security rules stay the only definition of who may see a project.
 */
function createAuthorizer({ auth, documentsUrl }) {
  async function verifyToken(idToken) {
    try {
      return (await auth.verifyIdToken(idToken)).uid;
    } catch {
      throw createHttpError(401, 'Authorization must carry a valid Firebase ID token');
    }
  }

  async function readParentFields(idToken, { companyId, projectId }) {
    const path = projectId
      ? `companies/${companyId}/projects/${projectId}`
      : `companies/${companyId}`;
    const response = await fetch(`${documentsUrl}/${path}`, {
      headers: { Authorization: `Bearer ${idToken}` },
      signal: AbortSignal.timeout(FIRESTORE_TIMEOUT_MS),
    });
    const { fields } = await response.json();
    if (response.status === 403 || response.status === 404 || fields?.purged?.booleanValue) {
      throw createHttpError(403, `caller cannot read ${path}`);
    }
    if (!response.ok) throw createHttpError(502, `Firestore answered ${response.status}`);
    return fields;
  }

  async function authorizeRead(idToken, parsedKey) {
    await verifyToken(idToken);
    await readParentFields(idToken, parsedKey);
  }

  async function authorizeWrite(idToken, parsedKey) {
    const uid = await verifyToken(idToken);
    if (uid !== parsedKey.uploaderId) throw createHttpError(403, 'key belongs to another uploader');
    const { ownerId } = await readParentFields(idToken, parsedKey);
    if (!parsedKey.projectId && ownerId.stringValue !== uid)
      throw createHttpError(403, 'only the company owner writes company media');
  }

  return { authorizeRead, authorizeWrite };
}

module.exports = { createAuthorizer };
