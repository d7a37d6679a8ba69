const { defineSecret, defineString } = require('firebase-functions/params');

const serverUrl = defineString('MEDIA_SERVER_URL', {
  default: '',
  description: 'Address of media-server, or empty when there is none',
});
const serviceToken = defineSecret('MEDIA_SERVICE_TOKEN');

/** Removes media from media-server/. */
function createMediaServerClient() {
  async function removePrefix(keyPrefix) {
    // Without a media server, media exist only on phones.
    if (!serverUrl.value()) return;
    const response = await fetch(`${serverUrl.value().replace(/\/$/, '')}/prefixes/${keyPrefix}`, {
      method: 'DELETE',
      headers: { Authorization: `Bearer ${serviceToken.value()}` },
    });
    if (!response.ok)
      throw new Error(`Media server answered ${response.status} for prefix ${keyPrefix}`);
  }
  return { secrets: [serviceToken], removePrefix };
}

module.exports = { createMediaServerClient };
