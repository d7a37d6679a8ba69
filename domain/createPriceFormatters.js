import { getMinorUnitDigits } from './regions';

const MAX_UNIT_PRICE_DIGITS = 6;

/** Formats for prices in `currency`, from the result of `createFormatters`. */
export function createPriceFormatters({ formatMoney, formatNumber }, currency) {
  // Intl's own digits differ from ISO 4217 for some currencies, and would hide part of an amount.
  const digitCount = getMinorUnitDigits(currency);
  const formatWithDigits = (amount, maximumFractionDigits) =>
    formatMoney(amount, currency, { minimumFractionDigits: digitCount, maximumFractionDigits });
  return {
    formatAmount: (amount) => formatWithDigits(amount, digitCount),
    formatUnitPrice: (unitPrice) => formatWithDigits(unitPrice, MAX_UNIT_PRICE_DIGITS),
    formatQuantity: ({ qty, unit }) => `${formatNumber(qty)} ${unit}`.trim(),
    formatTaxLabel: (taxRatePct) => `Tax ${formatNumber(taxRatePct)}%`,
  };
}
