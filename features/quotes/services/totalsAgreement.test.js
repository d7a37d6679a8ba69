import fc from 'fast-check';
import { createPriceFormatters } from '../../../domain/createPriceFormatters';
import { calculateQuoteBreakdown } from '../../../domain/quoteTotals';
import { getFormatters } from '../../../hooks/useFormatters';
import { createLocalQuote } from '../../../tests/support/quoteFixtures';
import { createQuoteDocument } from './createQuoteDocument';
import { deleteLine, updateLine } from './lineCommands';

const MINOR_UNITS = { GBP: 100n, JPY: 1n, BHD: 1000n };

// Quantities, prices and rates are generated in thousandths, so the oracle needs only integers.
const thousandths = (min, max) => fc.integer({ min, max });
const line = fc.record({
  kind: fc.constantFrom('service', 'material'),
  qty: thousandths(1, 500000),
  unitPrice: thousandths(0, 9000000),
});
const scenario = fc.record({
  currency: fc.constantFrom(...Object.keys(MINOR_UNITS)),
  taxRate: thousandths(0, 30000),
  lines: fc.array(line, { minLength: 2, maxLength: 8 }),
  editedQty: thousandths(1, 500000),
});

const divideHalfUp = (dividend, divisor) => (dividend * 2n + divisor) / (divisor * 2n);

function calculateExpectedTotals({ currency, taxRate }, lines) {
  const minorUnits = MINOR_UNITS[currency];
  const subtotal = lines
    .map(({ qty, unitPrice }) => divideHalfUp(BigInt(qty * unitPrice) * minorUnits, 1000000n))
    .reduce((sum, amount) => sum + amount);
  const tax = divideHalfUp(subtotal * BigInt(taxRate), 100000n);
  const toMajor = (amount) => Number(amount) / Number(minorUnits);
  return { subtotal: toMajor(subtotal), tax: toMajor(tax), total: toMajor(subtotal + tax) };
}

/** Adds `lines`, edits the second and deletes the first. */
async function createEditedQuote({ currency, taxRate, lines, editedQty }) {
  const driver = await createLocalQuote({
    company: { currency, taxRatePct: taxRate / 1000 },
    lines: lines.map(({ kind, qty, unitPrice }) => ({
      kind,
      description: 'Line',
      unit: '',
      qty: qty / 1000,
      unitPrice: unitPrice / 1000,
    })),
  });
  await updateLine(driver.workspace, driver.getLines()[1], { qty: editedQty / 1000 });
  await deleteLine(driver.workspace, driver.getLines()[0]);
  return driver;
}

function readPrintedTotals({ html }) {
  const totalsTable = html.slice(html.indexOf('<table class="totals">'));
  return [...totalsTable.matchAll(/<td class="number">(.*?)<\/td>/g)].map((match) => match[1]);
}

test('editor, stored and PDF totals all equal an integer oracle', async () => {
  const property = fc.asyncProperty(scenario, async (input) => {
    const { workspace, getQuote, getLines, send } = await createEditedQuote(input);
    const [, editedLine, ...otherLines] = input.lines;
    const expected = calculateExpectedTotals(input, [
      { ...editedLine, qty: input.editedQty },
      ...otherLines,
    ]);
    const formatters = getFormatters(workspace.services.device.locale);
    const { formatAmount } = createPriceFormatters(formatters, input.currency);

    expect(calculateQuoteBreakdown({ ...getQuote(), lines: getLines() })).toMatchObject(expected);
    expect(getQuote()).toMatchObject(expected);
    expect(readPrintedTotals(await createQuoteDocument(workspace, await send()))).toEqual(
      Object.values(expected).map(formatAmount),
    );
  });
  await fc.assert(property, { seed: 20, numRuns: 60 });
});
