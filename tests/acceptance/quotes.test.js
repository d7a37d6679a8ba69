import { screen } from '@testing-library/react-native';
import { createFirm } from '../../dev/seed/createFirm';
import { readDocument } from '../../dev/seed/emulatorAdmin';
import { addQuote } from '../../dev/seed/seedQuotes';
import { toItemFields } from '../../domain/priceBook';
import { CABLE, LABOUR } from '../support/quoteFixtures';
import { renderApp } from '../support/renderApp';
import { fillField, pressControl } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

const QUOTING_PIN = 'Kitchen rewire, Quoting';

/** Shows the map of a firm with one Quoting project. `seed(firm, project)` adds records. */
async function renderMap(seed) {
  const firm = await createFirm();
  const project = firm.addProject();
  const seeded = seed?.(firm, project);
  await firm.save();
  const readRecord = (collection, { id }) =>
    readDocument(`companies/${firm.companyId}/${collection}/${id}`);
  return { project, seeded, readRecord, ...(await renderApp({ account: firm.owner })) };
}

async function openProject() {
  await pressControl(QUOTING_PIN);
  await pressControl('Open project');
}

async function enterLine({ kind, description, qty, unitPrice }) {
  await pressControl(`Add ${kind}`);
  await fillField('Description', description);
  await fillField('Quantity', String(qty));
  await fillField('Unit price', unitPrice.toFixed(2));
  await pressControl('Save');
}

test('check 3: 2 × 50.00 and 1 × 30.00 at 20% tax total 130.00, 26.00 and 156.00', async () => {
  await renderMap();
  await openProject();

  await enterLine(LABOUR);
  await enterLine(CABLE);

  expect(screen.getByTestId('amount-Subtotal')).toHaveTextContent('Subtotal£130.00');
  expect(screen.getByTestId('amount-Tax 20%')).toHaveTextContent('Tax 20%£26.00');
  expect(screen.getByTestId('amount-Total')).toHaveTextContent('Total£156.00');
});

test('check 4: Send is disabled on a quote with no lines', async () => {
  await renderMap();

  await openProject();

  expect(await screen.findByRole('button', { name: 'Send' })).toBeDisabled();
});

test('check 5: accepting a sent quote moves the project to Planning and changes its pin', async () => {
  const { project, readRecord } = await renderMap((firm, quotedProject) =>
    addQuote(firm, quotedProject, { number: 'Q-0001', status: 'sent', lines: [LABOUR] }),
  );
  const quotingIcon = (await screen.findByRole('button', { name: QUOTING_PIN })).props.marker.icon;
  await openProject();

  await pressControl('Accepted');
  await pressControl('Not now');
  await pressControl('Back');

  const pin = await screen.findByRole('button', { name: 'Kitchen rewire, Planning' });
  expect(pin.props.marker.icon).not.toBe(quotingIcon);
  await waitUntil(async () => (await readRecord('projects', project)).stage === 'planning');
});

test('a three-line quote from the price book is sent in at most 12 taps from the map', async () => {
  const { device } = await renderMap((firm) =>
    [LABOUR, CABLE, { ...CABLE, description: 'Socket' }].forEach((line) =>
      firm.add('priceBookItems', toItemFields(line)),
    ),
  );
  const taps = [
    [QUOTING_PIN],
    ['Open project'],
    ['Add from price book'],
    [/^Labour/, 'checkbox'],
    [/^Cable/, 'checkbox'],
    [/^Socket/, 'checkbox'],
    ['Add 3 lines'],
    ['Send'],
  ];

  for (const [name, role] of taps) await pressControl(name, role);

  const [uri] = await waitUntil(() => device.sharing.shareFile.mock.calls[0]);
  expect(device.files.contents.get(uri).toString()).toContain('£132.00');
  expect(taps.length).toBeLessThanOrEqual(12);
});
