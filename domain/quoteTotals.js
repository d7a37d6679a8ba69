import Big from 'big.js';
import { getMinorUnitDigits } from './regions';

const ZERO = new Big(0);
const cachedTotals = new WeakMap();

// An edit changes one line, and decimal multiplication of the other 199 would cost most of a frame.
function multiplyLine(line, digitCount) {
  const { qty, unitPrice } = line;
  const cached = cachedTotals.get(line);
  if (cached?.qty === qty && cached.unitPrice === unitPrice && cached.digitCount === digitCount) {
    return cached.total;
  }
  const total = new Big(qty).times(unitPrice).round(digitCount, Big.roundHalfUp);
  cachedTotals.set(line, { qty, unitPrice, digitCount, total });
  return total;
}

export function calculateLineTotal(line, currency) {
  return multiplyLine(line, getMinorUnitDigits(currency)).toNumber();
}

/** The totals of `calculateQuoteTotals`, plus `totalsByKind`: the sum of the lines of each `kind`. */
export function calculateQuoteBreakdown({ lines, taxRatePct, currency }) {
  const digitCount = getMinorUnitDigits(currency);
  const sumsByKind = new Map();
  for (const line of lines) {
    const sum = sumsByKind.get(line.kind) ?? ZERO;
    sumsByKind.set(line.kind, sum.plus(multiplyLine(line, digitCount)));
  }
  const subtotal = [...sumsByKind.values()].reduce((sum, amount) => sum.plus(amount), ZERO);
  const tax = subtotal.times(taxRatePct).times('0.01').round(digitCount, Big.roundHalfUp);
  return {
    subtotal: subtotal.toNumber(),
    tax: tax.toNumber(),
    total: subtotal.plus(tax).toNumber(),
    totalsByKind: Object.fromEntries([...sumsByKind].map(([kind, sum]) => [kind, sum.toNumber()])),
  };
}

/** Rounds half up to the minor unit of `currency`: each line first, then the tax once. */
export function calculateQuoteTotals(quote) {
  const { subtotal, tax, total } = calculateQuoteBreakdown(quote);
  return { subtotal, tax, total };
}
