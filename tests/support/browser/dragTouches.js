const STEP_COUNT = 12;

/** Puts one finger down for each of `paths` (`{ from, to }` points), moves them together and lifts them. */
export async function dragTouches(page, paths) {
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const listPoints = (fraction) =>
    paths.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    }));

  await sendTouches('touchStart', listPoints(0));
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await sendTouches('touchMove', listPoints(step / STEP_COUNT));
  }
  await sendTouches('touchEnd', []);
}
