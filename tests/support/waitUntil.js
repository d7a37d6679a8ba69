const POLL_INTERVAL_MS = 20;

/** Resolves to the first truthy result of `getValue`, which may be async. */
export async function waitUntil(getValue, timeoutMs = 30000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${getValue}`);
}
