import { calculateLineTotal, calculateQuoteBreakdown, calculateQuoteTotals } from './quoteTotals';

const toLines = (pairs) => pairs.map(([qty, unitPrice]) => ({ qty, unitPrice }));

// prettier-ignore
test.each([
  ['sums lines and adds tax', [[2, 50], [1, 30]], 20, 'GBP', [130, 26, 156]],
  ['rounds a line half up', [[2.5, 19.99]], 0, 'GBP', [49.98, 0, 49.98]],
  ['rounds tax half up', [[1, 140]], 9.975, 'CAD', [140, 13.97, 153.97]],
  ['rounds tax once, on the subtotal', [[1, 0.99], [1, 0.99], [1, 0.99]], 20, 'GBP', [2.97, 0.59, 3.56]],
  ['rounds each line before summing', [[1, 0.005], [1, 0.005]], 0, 'GBP', [0.02, 0, 0.02]],
  ['rounds JPY to whole yen', [[1, 1127]], 10, 'JPY', [1127, 113, 1240]],
  ['rounds BHD to three places', [[1, 1.2345]], 10, 'BHD', [1.235, 0.124, 1.359]],
  ['is zero without lines', [], 20, 'GBP', [0, 0, 0]],
])('%s', (name, pairs, taxRatePct, currency, [subtotal, tax, total]) => {
  expect(calculateQuoteTotals({ lines: toLines(pairs), taxRatePct, currency })).toEqual({ subtotal, tax, total });
});

test('a line total is decimal, where binary floating point would round down', () => {
  expect(calculateLineTotal({ qty: 1, unitPrice: 1.005 }, 'GBP')).toBe(1.01);
});

test('the breakdown sums each kind of line', () => {
  const lines = [
    { kind: 'service', qty: 1, unitPrice: 0.1 },
    { kind: 'material', qty: 2, unitPrice: 4 },
    { kind: 'service', qty: 1, unitPrice: 0.2 },
  ];
  const { totalsByKind } = calculateQuoteBreakdown({ lines, taxRatePct: 0, currency: 'GBP' });
  expect(totalsByKind).toEqual({ service: 0.3, material: 8 });
});

test('a line that was changed in place is multiplied again', () => {
  const line = { qty: 1, unitPrice: 10 };
  calculateLineTotal(line, 'GBP');
  line.qty = 3;
  expect(calculateLineTotal(line, 'GBP')).toBe(30);
});
