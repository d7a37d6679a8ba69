const QUIET_PERIOD_MS = 300;

/** Runs in the page. Records the latest input, and the frame that paints the latest new content. */
export function installRenderClock() {
  const clock = { inputTime: 0, paintTime: 0 };
  window.renderClock = clock;
  for (const eventName of ['click', 'input']) {
    window.addEventListener(eventName, (event) => (clock.inputTime = event.timeStamp), true);
  }
  // Removals are left out, because sheets and toasts leave on a timer.
  const addsContent = ({ type, addedNodes }) => type === 'characterData' || addedNodes.length > 0;
  new MutationObserver((mutations) => {
    if (!mutations.some(addsContent)) return;
    clock.paintTime = Infinity;
    requestAnimationFrame(() => setTimeout(() => (clock.paintTime = performance.now())));
  }).observe(document, { childList: true, characterData: true, subtree: true });
}

function waitForQuietPeriod(page) {
  return page.waitForFunction((periodMs) => {
    const { inputTime, paintTime } = window.renderClock;
    return performance.now() - Math.max(inputTime, paintTime) > periodMs;
  }, QUIET_PERIOD_MS);
}

/**
 * Milliseconds from the last tap or keystroke of `action` (or the page load) until the screen stops
 * gaining content. `expectedLocator` must appear, so that a screen still loading is not counted.
 */
export async function measureRender(page, action, expectedLocator) {
  await action();
  // Playwright's selectors run on the page's thread, so they wait until the rendering is over.
  await waitForQuietPeriod(page);
  await expectedLocator.waitFor();
  await waitForQuietPeriod(page);
  return page.evaluate(() => window.renderClock.paintTime - window.renderClock.inputTime);
}
