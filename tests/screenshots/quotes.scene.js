import { createFirm } from '../../dev/seed/createFirm';
import { addQuote } from '../../dev/seed/seedQuotes';
import { expect, test } from '../support/browser/fixtures';
import { CABLE, LABOUR } from '../support/quoteFixtures';

async function openQuote(app, title) {
  await app.openProject(title);
  await app.press('Quote', 'tab');
}

test('a draft from editing to acceptance', async ({ app, sample, capture }) => {
  await app.signIn(sample.firm.owner);
  await openQuote(app, 'Loft conversion');
  await expect(app.getText('£2,121.00')).toBeVisible();
  await capture('quote-draft');

  await app.press('Add material');
  await app.fill('Description', 'twin');
  await capture('quote-line-suggestions');
  await app.press(/^Twin and earth 1.5/);
  await app.fill('Quantity', '0');
  await app.press('Save');
  await capture('quote-line-error');
  await app.fill('Quantity', '25');
  await app.press('Save');

  await app.press(/^Twin and earth 1.5 mm² 25/);
  await capture('quote-line-edit');
  await app.press('Delete line');
  await app.press('Reorder lines');
  await capture('quote-reorder');
  await app.press('Done');

  await app.press('Validity, tax and terms');
  await capture('quote-details');
  await app.press('Back');
  await app.press('Add from price book');
  await app.press(/^Call-out/, 'checkbox');
  await app.press(/^Condition report/, 'checkbox');
  await app.fill('Quantity of Condition report', '2');
  await capture('quote-price-book-picker');
  await app.press('Edit price book');
  await capture('quote-price-book');
  await app.press(/^Condition report/);
  await capture('quote-price-book-item');
  await app.press('Close');
  await app.press('Back');
  await app.press('Add 2 lines');

  await app.press('Generate PDF');
  await capture('quote-preview');
  await app.setDevSettings({ isOffline: true });
  await app.press('Send');
  await expect(app.getControl('I didn’t send it')).toBeVisible();
  await capture('quote-sent-offline');
  await app.setDevSettings({ isOffline: false });
  await app.press('Accepted');
  await capture('quote-conversion');
  await app.press('Not now');
  await capture('quote-accepted');
});

test('expired, declined, revised and closed quotes', async ({ app, sample, capture }) => {
  await app.signIn(sample.firm.owner);
  await openQuote(app, 'Car charger');
  await capture('quote-expired');
  await app.press(/^Fit and commission/);
  await capture('quote-revise');
  await app.press('Cancel');
  await app.press('Declined');
  await capture('quote-declined');
  await app.press('Revise');
  await app.getControl(/^Q-0003 /).scrollIntoViewIfNeeded();
  await capture('quote-versions');
  await app.press(/^Q-0003 /);
  await capture('quote-earlier-version');

  await app.open();
  await openQuote(app, 'Garden office supply');
  await capture('quote-closed');
});

test('first use, long text and a late edit', async ({ app, capture }) => {
  const firm = await createFirm();
  firm.addProject();
  const lines = Array.from({ length: 200 }, (_, index) => ({
    kind: index < 2 ? 'service' : 'material',
    description: `Supply and fit galvanised trunking with bends, end caps and fixings, run ${index + 1}`,
    qty: 1250.5,
    unit: 'linear metres',
    unitPrice: 118.375,
  }));
  const longProject = firm.addProject({ title: 'Warehouse' });
  addQuote(firm, longProject, { number: 'Q-0128KTBR-12', lines });
  const editedProject = firm.addProject({ title: 'Garage' });
  const sentQuote = addQuote(firm, editedProject, {
    number: 'Q-0129',
    status: 'sent',
    lines: [LABOUR],
  });
  firm.add('quoteLines', {
    ...CABLE,
    projectId: editedProject.id,
    quoteId: sentQuote.id,
    position: 2,
  });
  await firm.save();

  await app.signIn(firm.owner);
  await openQuote(app, 'Kitchen rewire');
  await capture('quote-empty');
  await app.press('Add from price book');
  await capture('quote-price-book-empty');
  await app.press('Back');
  await app.press('Copy an earlier quote');
  await capture('quote-copy');

  await app.open();
  await openQuote(app, 'Warehouse');
  await capture('quote-long');

  await app.open();
  await openQuote(app, 'Garage');
  await capture('quote-late-edit');
});
