import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { withLargeText } from './withLargeText';

// The last size stays in effect for the test's next steps.
const SIZES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];
const ANIMATION_WAIT_MS = 600;
const MIN_TARGET_SIZE = 44;

// The safe-area provider reads the insets from env() padding, and re-reads them on a transition.
async function applySize(page, { width, height, insets }) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(ANIMATION_WAIT_MS);
}

async function listAccessibilityViolations(page) {
  // React Navigation hides inactive tabs with aria-hidden; on a phone they are detached.
  const { violations } = await new AxeBuilder({ page })
    .disableRules(['aria-hidden-focus'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, '').slice(0, 200)}`),
    );
}

function listSmallTargets(page) {
  return page
    .locator('button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch]')
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(
            (element) =>
              `${element.ariaLabel ?? element.textContent} is ${element.offsetWidth}×${element.offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

/** Saves screenshots/<width>/<name>.png at each size and with large text, and checks accessibility. */
export async function captureScreen(page, name) {
  for (const size of SIZES) {
    await applySize(page, size);
    await page.screenshot({ path: `screenshots/${size.width}/${name}.png` });
  }
  expect.soft(await listAccessibilityViolations(page), `axe findings on ${name}`).toEqual([]);
  expect.soft(await listSmallTargets(page), `small targets on ${name}`).toEqual([]);
  await withLargeText(page, async () => {
    await page.waitForTimeout(ANIMATION_WAIT_MS);
    await page.screenshot({ path: `screenshots/large-text/${name}.png` });
  });
  await page.waitForTimeout(ANIMATION_WAIT_MS);
}
