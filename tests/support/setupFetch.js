// Loading modules can block a worker for longer than the emulators' keep-alive, after which a
// pooled socket fails with "other side closed". So no request leaves its socket open.
const nodeFetch = globalThis.fetch;

globalThis.fetch = (url, options = {}) => {
  const headers = new Headers(options.headers);
  headers.set('Connection', 'close');
  return nodeFetch(url, { ...options, headers });
};
