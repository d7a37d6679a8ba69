import { MAX_LINE_COUNT } from '../../../domain/quotes';
import { updateRecord } from '../../../domain/records/changes';
import { selectRecords } from '../../../domain/records/selectors';
import { CABLE, createLocalQuote, LABOUR } from '../../../tests/support/quoteFixtures';
import { addLineToDraftQuote } from './addLineToDraftQuote';
import {
  addLine,
  addPriceBookItems,
  deleteLine,
  moveLine,
  restoreLine,
  updateLine,
} from './lineCommands';

const createServices = (...descriptions) =>
  descriptions.map((description) => ({ ...LABOUR, description }));
const listDescriptions = (lines) => lines.map((line) => line.description);

async function createFullQuote() {
  const driver = await createLocalQuote({ lines: [LABOUR] });
  const [item] = selectRecords(driver.getState(), 'priceBookItems');
  const selections = Array(MAX_LINE_COUNT - 1).fill({ item, qty: 1 });
  await addPriceBookItems(driver.workspace, driver.target, selections);
  return driver;
}

test('the first line starts a draft with the company’s defaults', async () => {
  const { getQuote } = await createLocalQuote({ company: { defaultTerms: 'Net 14' } });
  expect(getQuote()).toMatchObject({
    number: 'Q-0001',
    status: 'draft',
    currency: 'GBP',
    taxRatePct: 20,
    terms: 'Net 14',
  });
});

test('a quote, its first line and its number claim are one command', async () => {
  const { getState } = await createLocalQuote({ lines: [LABOUR] });
  expect(getState().outbox.map(({ patches }) => patches.map((patch) => patch.collection))).toEqual([
    ['quoteLines', 'quotes', 'quoteNumbers', 'priceBookItems'],
  ]);
});

test('two lines added at once join the same draft', async () => {
  const { workspace, target, getLines } = await createLocalQuote({ lines: [] });
  await Promise.all([addLine(workspace, target, LABOUR), addLine(workspace, target, CABLE)]);
  expect(getLines()).toHaveLength(2);
});

test('editing a line updates the stored totals', async () => {
  const { workspace, getLines, getQuote } = await createLocalQuote();
  await updateLine(workspace, getLines()[0], { qty: 3 });
  expect(getQuote()).toMatchObject({ subtotal: 180, tax: 36, total: 216 });
});

test('deleting a line updates the stored totals', async () => {
  const { workspace, getLines, getQuote } = await createLocalQuote();
  await deleteLine(workspace, getLines()[0]);
  expect(getQuote().total).toBe(36);
});

test('a restored line returns to its position', async () => {
  const { workspace, getLines } = await createLocalQuote({ lines: createServices('A', 'B', 'C') });
  const line = getLines()[1];
  await deleteLine(workspace, line);
  await restoreLine(workspace, line);
  expect(listDescriptions(getLines())).toEqual(['A', 'B', 'C']);
});

test.each([
  [{ qty: 0 }, 'Enter more than 0.'],
  [{ unitPrice: -1 }, 'Enter 0 or more.'],
  [{ qty: 1e6, unitPrice: 1e9 }, 'That makes the quote too large.'],
])('refuses a line with %j', async (fields, message) => {
  const { addLines } = await createLocalQuote();
  await expect(addLines([{ ...LABOUR, ...fields }])).rejects.toThrow(message);
});

test('refuses line 201', async () => {
  const { addLines } = await createFullQuote();
  await expect(addLines([CABLE])).rejects.toThrow('A quote holds up to 200 lines.');
});

test('refuses to edit a line of a sent quote', async () => {
  const { workspace, getLines, send } = await createLocalQuote();
  await send();
  await expect(updateLine(workspace, getLines()[0], { qty: 9 })).rejects.toThrow('has been sent');
});

test('refuses to add a line on a closed project', async () => {
  const { addLines } = await createLocalQuote({ lines: [], project: { stage: 'closed' } });
  await expect(addLines([LABOUR])).rejects.toThrow('This project is closed.');
});

describe('moveLine', () => {
  test('passes the neighbour of the same kind', async () => {
    const [first, second] = createServices('A', 'B');
    const { workspace, getLines } = await createLocalQuote({ lines: [first, CABLE, second] });
    await moveLine(workspace, getLines()[2], -1);
    expect(listDescriptions(getLines())).toEqual(['B', 'Cable', 'A']);
  });

  test('leaves the first line first', async () => {
    const { workspace, getLines } = await createLocalQuote({ lines: createServices('A', 'B') });
    await moveLine(workspace, getLines()[0], -1);
    expect(listDescriptions(getLines())).toEqual(['A', 'B']);
  });

  test('separates lines with equal positions', async () => {
    const { workspace, getLines } = await createLocalQuote({ lines: createServices('A', 'B') });
    const changes = [updateRecord('quoteLines', getLines()[1], { position: 1 })];
    await workspace.store.commit({ label: 'Tie', changes });
    const [first, second] = getLines();
    await moveLine(workspace, first, 1);
    expect(getLines().map((line) => line.id)).toEqual([second.id, first.id]);
  });
});

describe('addLineToDraftQuote', () => {
  test('revises a sent quote', async () => {
    const { workspace, project, send, getLines } = await createLocalQuote({ lines: [LABOUR] });
    const { number } = await send();
    const draft = await addLineToDraftQuote(workspace, project, CABLE);
    expect(draft.number).toBe(`${number}-2`);
    expect(listDescriptions(getLines())).toEqual(['Labour', 'Cable']);
  });

  test.each([
    ['roll', 30],
    ['m', 0],
  ])('prices an unpriced line in unit "%s" at %d', async (unit, expectedPrice) => {
    const { workspace, project, getLines } = await createLocalQuote({ lines: [CABLE] });
    await addLineToDraftQuote(workspace, project, { ...CABLE, unit, unitPrice: null });
    expect(getLines()[1].unitPrice).toBe(expectedPrice);
  });
});
