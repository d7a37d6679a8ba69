// Retrying these cannot succeed. An expired token (401) and server errors can.
const REFUSAL_STATUSES = [400, 403, 413];
const REQUEST_TIMEOUT_MS = 30000;

function checkStatus(status) {
  if (status >= 200 && status < 300) return;
  const code = REFUSAL_STATUSES.includes(status) ? 'refused' : 'unavailable';
  throw Object.assign(new Error(`Media server answered ${status}`), { code });
}

/** The MediaStore of media-server/. `uploadFile(uri, url, { headers, signal })` streams a PUT and resolves to its status. */
export function createHttpMediaStore({ serverUrl, getIdToken, uploadFile }) {
  const baseUrl = serverUrl.replace(/\/$/, '');
  const getHeaders = async () => ({ Authorization: `Bearer ${await getIdToken()}` });

  async function sendRequest(method, path) {
    const headers = await getHeaders();
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    const response = await fetch(baseUrl + path, {
      method,
      headers,
      signal: controller.signal,
    }).finally(() => clearTimeout(timer));
    checkStatus(response.status);
    return response;
  }

  return {
    put: async (key, { uri, signal }) =>
      checkStatus(
        await uploadFile(uri, `${baseUrl}/media/${key}`, { headers: await getHeaders(), signal }),
      ),

    async getUrl(key) {
      const response = await sendRequest('GET', `/links/${key}`);
      return baseUrl + (await response.json()).path;
    },

    async remove(key) {
      await sendRequest('DELETE', `/media/${key}`);
    },
  };
}
