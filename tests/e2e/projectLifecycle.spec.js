import fs from 'node:fs/promises';
import { createFirm } from '../../dev/seed/createFirm';
import { readDocument } from '../../dev/seed/emulatorAdmin';
import { drawSignature } from '../support/browser/drawSignature';
import { expect, test } from '../support/browser/fixtures';
import { printPdf } from '../support/printPdf';

const LONG_PRESS_MS = 700;

test('a job goes from a pin to closed and is reopened', async ({ app, page }) => {
  const firm = await createFirm({ plan: 'free', company: { handoverItems: ['Keys returned'] } });
  await firm.save();
  const countActiveProjects = async () =>
    (await readDocument(`companies/${firm.companyId}`)).activeProjectIds.length;

  await test.step('drop a pin and create the job', async () => {
    await app.signIn(firm.owner);
    await expect(app.getText(/^No projects yet/)).toBeVisible();
    await page.getByTestId('map').click({ position: { x: 120, y: 220 }, delay: LONG_PRESS_MS });
    await app.fill('Job title', 'Garage sockets');
    await app.press(/^Client/);
    await app.fill('Client name', 'Adaeze Okonkwo');
    await app.press('Add client');
    await app.press('Create project');
    await app.press('Open project');
    await expect.poll(countActiveProjects).toBe(1);
  });

  await test.step('do the work', async () => {
    await app.openTab('Planning');
    await app.press('Add task');
    await app.fill('Task', 'Fit sockets');
    await app.press('Add task');
    await expect(app.getControl('Fit sockets', 'checkbox')).toBeVisible();
    await app.press('Close');
    await app.press('Fit sockets', 'checkbox');
    await expect(app.getText('Execution')).toBeVisible();
    await app.press('Fit sockets', 'checkbox');
    await expect(app.getText('100%')).toBeVisible();
  });

  await test.step('hand over without a connection', async () => {
    await app.setDevSettings({ isOffline: true });
    await app.openTab('Completion');
    await app.press('Move to Completion');
    await app.press('Close project');
    await expect(app.getText('Two things before you close')).toBeVisible();
    await app.press('Keys returned', 'checkbox');
    await app.press(/^Client feedback/);
    await app.press('5 stars', 'radio');
    await app.press('Save');
    await app.press(/^Client sign-off/);
    await drawSignature(page);
    await app.press('Save sign-off');
  });

  await test.step('share the signed handover', async () => {
    await app.press(/^Handover PDF/);
    const [download] = await Promise.all([page.waitForEvent('download'), app.press('Share PDF')]);
    // The preview shares the HTML that a phone would print.
    const pdf = await printPdf(await fs.readFile(await download.path(), 'utf8'), 'signed-handover');
    expect(pdf.text).toMatch(/Fit sockets.*Keys returned.*Client sign-off.*Adaeze Okonkwo/);
    expect(pdf.imageCount).toBe(1);
    await app.press('Back');
  });

  await test.step('close it and reconnect', async () => {
    await app.press('Close project');
    await expect(app.getText('Ready to close')).toBeVisible();
    await app.press('Close project');
    await expect(app.getText('Closed')).toBeVisible();
    await app.setDevSettings({ isOffline: false });
    await expect.poll(countActiveProjects).toBe(0);
  });

  await test.step('reopen it after a restart', async () => {
    await page.reload();
    await app.openProject('Garage sockets');
    await app.openTab('Completion');
    await expect(app.getControl('Keys returned', 'checkbox')).toBeDisabled();
    await app.press('Reopen project');
    await expect(app.getControl('Keys returned', 'checkbox')).toBeEnabled();
    await expect.poll(countActiveProjects).toBe(1);
  });
});
