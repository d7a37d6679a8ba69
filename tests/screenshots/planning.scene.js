import { getRelativeDate } from '../../dev/seed/createFirm';
import { expect, test } from '../support/browser/fixtures';

const LONG_TITLE =
  'Trace the intermittent fault on the upstairs ring final behind the fitted wardrobes before the decorators arrive';

async function openPlanning(app, account, projectTitle) {
  await app.signIn(account);
  await app.openProject(projectTitle);
  await app.press('Planning', 'tab');
}

test('tasks, permits and bookings', async ({ app, sample, capture, page }) => {
  await openPlanning(app, sample.firm.owner, 'Kitchen rewire');
  await expect(app.getText('6 of 10')).toBeVisible();
  await capture('planning-segment');

  await app.press(/^Skip licence/);
  await capture('planning-permit-sheet');
  await app.press('Close');

  await app.press('Add booking');
  await app.press('Scaffold tower');
  await app.press(/^Last day/);
  await page.getByLabel('Choose date').fill(getRelativeDate(20));
  await app.press('Done');
  await expect(app.getText(/^Also booked on/)).toBeVisible();
  await capture('planning-booking-conflict');
  await app.press('Save');
  await app.getText('Clash').scrollIntoViewIfNeeded();
  await capture('planning-segment-end');

  await app.press('See all 10 tasks');
  await app.setDevSettings({ isOffline: true });
  await app.press('Add task');
  await app.press(/^Assigned to/);
  await capture('planning-assignee-picker');
  await app.press(/^Dana Whitlock/, 'checkbox');
  await app.fill('Task', LONG_TITLE);
  await app.press('Add task');
  await expect(app.getText(/^Added/)).toBeVisible();
  await capture('planning-task-new');
  await app.press('Close');
  await capture('planning-tasks-offline');

  await app.press(/^Fit consumer unit/);
  await capture('planning-task-edit');
});

test('floorplans', async ({ app, sample, capture, page }) => {
  await openPlanning(app, sample.firm.owner, 'Kitchen rewire');
  await app.press('Ground floor, 3 pins');
  await capture('planning-floorplan');

  const image = page.getByRole('img', { name: 'Ground floor' });
  const getPinFractions = async (name) => {
    const [pin, plan] = [await app.getControl(name).boundingBox(), await image.boundingBox()];
    return [
      (pin.x + pin.width / 2 - plan.x) / plan.width,
      (pin.y + pin.height / 2 - plan.y) / plan.height,
    ].map((fraction) => Number(fraction.toFixed(2)));
  };
  const { x, y, width, height } = await image.boundingBox();
  await page.mouse.dblclick(x + width * 0.4, y + height * 0.6, { delay: 30 });
  await expect.poll(async () => (await image.boundingBox()).width).toBeCloseTo(width * 2.5, 0);
  expect(await getPinFractions('Pin 2')).toEqual([0.57, 0.33]);

  await app.press('Add pin');
  await capture('planning-floorplan-placing');
  await page.mouse.click(x + width * 0.4, y + height * 0.6);
  await app.fill('Note', 'Double socket with USB');
  await capture('planning-pin-sheet');
  await app.press('Save');
  await expect(app.getText('Double socket with USB')).toBeVisible();
  expect((await getPinFractions('Pin 4'))[0]).toBe(0.4);

  await app.getControl('Pin 4').hover();
  await page.mouse.down();
  await expect
    .poll(async () => (await app.getControl('Pin 4').boundingBox()).width)
    .toBeGreaterThan(60);
  await page.mouse.move(x + width * 0.65, y + height * 0.6, { steps: 5 });
  await page.mouse.up();
  await expect.poll(async () => (await getPinFractions('Pin 4'))[0]).toBe(0.5);
  await capture('planning-floorplan-zoomed');

  await app.press('Floorplan options');
  await capture('planning-floorplan-menu');
});

test('an empty project and a failed upload', async ({ app, sample, capture, page }) => {
  await openPlanning(app, sample.firm.owner, 'Flat 2 inspection');
  await capture('planning-empty');

  await app.setDevSettings({ mediaMode: 'refusing' });
  await app.press('Add floorplan');
  const fileChooser = page.waitForEvent('filechooser');
  await app.press('Choose from library');
  await (await fileChooser).setFiles('dev/public/samples/kitchen-floorplan.png');
  await expect(app.getText(/didn’t upload/)).toBeVisible();
  await capture('planning-floorplan-failed');
});

test('as a collaborator', async ({ app, sample, capture }) => {
  await openPlanning(app, sample.crew[0], 'Kitchen rewire');
  await app.press(/^Second fix sockets/);
  await capture('planning-collaborator-task');
  await app.press('Close');

  await app.press(/^Skip licence/);
  await capture('planning-collaborator-permit');
  await app.press('Close');

  await app.press('See all 10 tasks');
  await app.press('Mine', 'radio');
  await capture('planning-collaborator-mine');
});

test('a closed project', async ({ app, sample, capture }) => {
  await openPlanning(app, sample.firm.owner, 'Garden office supply');
  await expect(app.getText('3 of 3')).toBeVisible();
  await capture('planning-closed');
});
