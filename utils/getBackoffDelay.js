const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60000;

/** Exponential backoff in milliseconds, jittered between 50% and 100%. `attemptCount` starts at 1. */
export function getBackoffDelay(attemptCount) {
  const delayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (attemptCount - 1));
  return delayMs * (0.5 + Math.random() / 2);
}
