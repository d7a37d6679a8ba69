const { createHash, createHmac, randomBytes, timingSafeEqual } = require('node:crypto');

const URL_LIFETIME_MS = 5 * 60 * 1000;

// timingSafeEqual needs inputs of equal length.
const hashText = (text) => createHash('sha256').update(String(text)).digest();
const isSameSecret = (actual, expected) => timingSafeEqual(hashText(actual), hashText(expected));

/** Signs download URLs with a key that lives as long as the process. */
function createUrlSigner(getTime) {
  const signingKey = randomBytes(32);
  const sign = (key, expires) =>
    createHmac('sha256', signingKey).update(`${key}\n${expires}`).digest('hex');
  return {
    createQuery(key) {
      const expires = getTime() + URL_LIFETIME_MS;
      return `expires=${expires}&signature=${sign(key, expires)}`;
    },
    isValidQuery: (key, { expires, signature }) =>
      Number(expires) > getTime() && isSameSecret(signature, sign(key, expires)),
  };
}

module.exports = { createUrlSigner, isSameSecret };
