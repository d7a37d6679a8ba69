import { createFirm } from '../../dev/seed/createFirm';
import { expect, test } from '../support/browser/fixtures';

test('month, agenda and events', async ({ app, sample, capture, page }) => {
  await app.signIn(sample.firm.owner);
  await app.openTab('Calendar');
  await expect(app.getText('Site visit')).toBeVisible();
  await capture('calendar-month');

  const { y } = await app.getControl(/^Today, /, 'radio').boundingBox();
  await page.mouse.move(330, y + 20);
  await page.mouse.down();
  await page.mouse.move(60, y + 20, { steps: 8 });
  await page.mouse.up();
  await expect(app.getControl(/^Today, /, 'radio')).toBeHidden();
  await app.press('Today');

  await app.press(/^Site visit/);
  await capture('calendar-event');
  await app.press('Edit');
  await app.press(/^End time/);
  await page.getByLabel('Choose time').fill('08:00');
  await app.press('Done');
  await capture('calendar-event-form-error');
  await app.press('All day', 'switch');
  await app.setDevSettings({ isOffline: true });
  await app.press('Save');

  await app.press('Agenda', 'tab');
  await capture('calendar-agenda-offline');
  await app.press(/^Scaffold permit/);
  await expect(app.getText('Edit permit')).toBeVisible();
  await app.press('Close');
  await capture('calendar-linked-record');
  await app.press('Open project');
  await expect(app.getControl('Planning', 'tab')).toHaveAttribute('aria-selected', 'true');
});

test.describe('in Los Angeles', () => {
  test.use({ locale: 'en-US', timezoneId: 'America/Los_Angeles' });

  test('an empty calendar', async ({ app, capture }) => {
    const firm = await createFirm();
    await firm.save();
    await app.signIn(firm.owner);
    await app.openTab('Calendar');
    await app.press('Next month');
    await capture('calendar-month-empty');

    await app.press('Agenda', 'tab');
    await capture('calendar-agenda-empty');
    await app.press('Add an event');
    await capture('calendar-event-form');
  });
});
