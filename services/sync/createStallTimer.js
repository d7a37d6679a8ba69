export const INITIAL_STALL_TIMEOUT_MS = 10000;

/**
 * Calls `onStall` when one listener stays unanswered although others are live, which would otherwise
 * hold back the outbox for good. The timeout doubles, so a large result on a slow link still fits.
 */
export function createStallTimer(onStall) {
  let timer = null;
  let stallCount = 0;

  function handleTimeout() {
    timer = null;
    stallCount += 1;
    onStall();
  }

  function update({ isWaiting, hasPulled }) {
    if (hasPulled) stallCount = 0;
    if (isWaiting) {
      timer ??= setTimeout(handleTimeout, INITIAL_STALL_TIMEOUT_MS * 2 ** stallCount);
    } else {
      clearTimeout(timer);
      timer = null;
    }
  }

  return { update };
}
