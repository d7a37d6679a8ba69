import { dragTouches } from '../support/browser/dragTouches';
import { expect, test } from '../support/browser/fixtures';

const CAPTION = 'Ready for the plasterer';
const SCREEN_WIDTH = 390;
const createPath = (fromX, toX) => ({ from: { x: fromX, y: 400 }, to: { x: toX, y: 400 } });
const SWIPE_LEFT = [createPath(350, 40)];
const PINCH_OUT = [createPath(175, 60), createPath(215, 330)];

test.use({ hasTouch: true });

const getPhotoBox = (page) => page.getByRole('img', { name: CAPTION }).last().boundingBox();

async function zoomIn(page) {
  await dragTouches(page, PINCH_OUT);
  await expect.poll(async () => (await getPhotoBox(page)).width).toBeGreaterThan(SCREEN_WIDTH * 2);
}

test.beforeEach(async ({ app, page, sample }) => {
  await app.signIn(sample.firm.owner);
  await app.openProject('Kitchen rewire');
  await app.press('Overview', 'tab');
  await app.press(new RegExp(`^Photo: ${CAPTION}`));
  await expect(app.getText('2 of 12')).toBeVisible();
  await expect.poll(() => getPhotoBox(page)).toMatchObject({ x: 0, width: SCREEN_WIDTH });
});

test('a swipe shows the next photo', async ({ app, page }) => {
  await dragTouches(page, SWIPE_LEFT);
  await expect(app.getText('3 of 12')).toBeVisible();
});

test('after a pinch, a swipe pans the same photo', async ({ app, page }) => {
  await zoomIn(page);
  const { x } = await getPhotoBox(page);

  await dragTouches(page, SWIPE_LEFT);

  await expect.poll(async () => (await getPhotoBox(page)).x).toBeLessThan(x - 100);
  await expect(app.getText('2 of 12')).toBeVisible();
});
