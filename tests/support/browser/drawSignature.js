const POINT_COUNT = 60;
const LOOP_COUNT = 5;

/** Draws a looping stroke across the preview's signature pad. */
export async function drawSignature(page) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  // Hovering waits until the screen has stopped moving.
  await pad.hover();
  const { x, y, width, height } = await pad.boundingBox();
  for (let index = 0; index <= POINT_COUNT; index += 1) {
    const progress = index / POINT_COUNT;
    const angle = progress * LOOP_COUNT * 2 * Math.PI;
    await page.mouse.move(
      x + width * (0.15 + 0.65 * progress + 0.06 * Math.sin(angle)),
      y + height * (0.6 + (0.32 - 0.24 * progress) * Math.cos(angle)),
    );
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}
