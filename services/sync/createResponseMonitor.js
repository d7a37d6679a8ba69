// How long Firestore may take to answer on a connected phone before the app reports it offline.
export const RESPONSE_TIMEOUT_MS = 6000;
export const INITIAL_RECONNECT_DELAY_MS = 30000;
const MAX_RECONNECT_DELAY_MS = 8 * 60000;

/**
 * Times how long the engine has waited for Firestore. A connection that drops packets raises no
 * error, so `onReconnectDue` also fires at doubling intervals, which let a slow transfer finish.
 */
export function createResponseMonitor({ onTimeout, onReconnectDue }) {
  let timer = null;
  let hasTimedOut = false;

  function scheduleReconnect(delayMs) {
    timer = setTimeout(() => {
      scheduleReconnect(Math.min(delayMs * 2, MAX_RECONNECT_DELAY_MS));
      onReconnectDue();
    }, delayMs);
  }

  function handleTimeout() {
    hasTimedOut = true;
    scheduleReconnect(INITIAL_RECONNECT_DELAY_MS);
    onTimeout();
  }

  function setWaiting(isWaiting) {
    if (isWaiting) {
      timer ??= setTimeout(handleTimeout, RESPONSE_TIMEOUT_MS);
      return;
    }
    clearTimeout(timer);
    timer = null;
    hasTimedOut = false;
  }

  return { setWaiting, hasTimedOut: () => hasTimedOut };
}
