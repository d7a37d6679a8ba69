const { HttpsError, onCall } = require('firebase-functions/https');

/** An error whose `userMessage` the app displays. `reason` is a stable id for code and tests. */
function createRefusal(code, reason, userMessage) {
  return new HttpsError(code, reason, { reason, userMessage });
}

/** A callable for signed-in users. `handler` receives `{ uid, token, data }`. */
function createCallable(handler, options = {}) {
  return onCall(options, ({ auth, data }) => {
    if (!auth) throw createRefusal('unauthenticated', 'signedOut', 'Sign in again to do that.');
    return handler({ uid: auth.uid, token: auth.token, data });
  });
}

function parseInput(schema, data) {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  throw createRefusal(
    'invalid-argument',
    `invalid:${result.error.issues[0].path.join('.')}`,
    'Some of those details aren’t valid. Check them and try again.',
  );
}

module.exports = { createCallable, createRefusal, parseInput };
