import fs from 'node:fs/promises';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { createRecordId } from '../../domain/records/changes';
import { expect, test } from '../support/browser/fixtures';
import { printPdf } from '../support/printPdf';

async function addLine(app, kind, { description, quantity, unitPrice }) {
  await app.press(`Add ${kind}`);
  await app.fill('Description', description);
  await app.fill('Quantity', quantity);
  await app.fill('Unit price', unitPrice);
  await app.press('Save');
  await expect(app.getControl(new RegExp(`^${description}`))).toBeVisible();
}

test('a new user signs up, pins a job, quotes it and wins it', async ({ app, page }) => {
  const getPin = (stage) => app.getControl(`Kitchen rewire, ${stage}`);
  const getPinImage = (stage) => getPin(stage).locator('img').getAttribute('src');

  await test.step('sign up and set up a company', async () => {
    await app.open();
    await app.press('Create an account');
    await app.fill('Your name', 'Robin Ashby');
    await app.fill('Email', `${createRecordId()}@example.com`);
    await app.fill('Password', TEST_PASSWORD);
    await app.press('Create account');
    await app.fill('Company name', 'Ashby Electrical');
    await app.press('Electrical', 'checkbox');
    await app.fill('Tax rate', '20');
    await app.press('Create company');
  });

  const quotingPinImage = await test.step('add a job by its address', async () => {
    await app.press('New project');
    await app.fill('Job title', 'Kitchen rewire');
    await app.fill('Site address', '14 elm');
    await app.press('14 Elm Road, Bristol');
    await app.press(/^Client/);
    await app.fill('Client name', 'Elm Road Lettings');
    await app.press('Add client');
    await app.press('Create project');
    return getPinImage('Quoting');
  });

  await test.step('write the quote and preview it', async () => {
    await app.press('Open project');
    await addLine(app, 'service', { description: 'Rewiring', quantity: '2', unitPrice: '50.00' });
    await addLine(app, 'material', { description: 'Cable', quantity: '1', unitPrice: '30.00' });
    await app.press('Generate PDF');
    await expect(page.frameLocator('iframe').getByText('£156.00')).toBeVisible();
  });

  await test.step('send it', async () => {
    const [download] = await Promise.all([page.waitForEvent('download'), app.press('Send')]);
    // The preview shares the HTML that a phone would print.
    const pdf = await printPdf(await fs.readFile(await download.path(), 'utf8'), 'first-job');
    expect(pdf.text).toContain('Subtotal £130.00 Tax 20% £26.00 Total £156.00');
  });

  await test.step('accept it, which changes the pin', async () => {
    await app.press('Accepted');
    await app.press('Add to the project');
    await app.press('Back');
    expect(await getPinImage('Planning')).not.toBe(quotingPinImage);
  });

  await test.step('find it all after a restart', async () => {
    await page.reload();
    await getPin('Planning').click();
    await app.press('Open project');
    await app.press('Quote', 'tab');
    await expect(app.getText('Accepted')).toBeVisible();
    await expect(app.getText('£156.00')).toBeVisible();
    await app.press('Planning', 'tab');
    await expect(app.getText('Rewiring')).toBeVisible();
  });
});
