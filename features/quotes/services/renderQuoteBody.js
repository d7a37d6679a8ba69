import { COLORS } from '../../../constants/colors';
import { LINE_KINDS } from '../../../domain/quotes';
import { calculateLineTotal, calculateQuoteBreakdown } from '../../../domain/quoteTotals';
import { html, renderMultilineText } from '../../documents/services/html';

export const QUOTE_CSS = `
  .description { width: 55%; }
  .amount { min-width: 78pt; }
  .section-total td { border-bottom: 0; font-weight: 600; }
  .section-total { break-before: avoid; }
  .totals { width: auto; min-width: 220pt; margin: 16pt 0 0 auto; break-inside: avoid; break-before: avoid; }
  .totals td { border-bottom: 0; padding: 3pt 8pt; white-space: nowrap; }
  .totals .total td {
    padding-top: 7pt;
    border-top: 1.5pt solid ${COLORS.navy};
    font-size: 14pt;
    font-weight: 700;
    color: ${COLORS.navy};
  }
`;

function renderSection({ title, lines, sectionTotal }, snapshot, prices) {
  const showsPrices = !snapshot.showsSectionTotalsOnly;
  const renderPriceCells = (line) =>
    html`<td class="number">${prices.formatUnitPrice(line.unitPrice)}</td>
      <td class="number">${prices.formatAmount(calculateLineTotal(line, snapshot.currency))}</td>`;
  const renderRow = (line) =>
    html`<tr>
      <td>${renderMultilineText(line.description)}</td>
      <td class="number">${prices.formatQuantity(line)}</td>
      ${showsPrices && renderPriceCells(line)}
    </tr>`;
  const priceHeadings = html`<th class="number amount">Unit price</th>
    <th class="number amount">Amount</th>`;

  return html`<h2>${title}</h2>
    <table>
      <thead>
        <tr>
          <th class="${showsPrices && 'description'}">Description</th>
          <th class="number amount">Quantity</th>
          ${showsPrices && priceHeadings}
        </tr>
      </thead>
      <tbody>
        ${lines.map(renderRow)}
        <tr class="section-total">
          <td colspan="${showsPrices ? 3 : 1}">${title} total</td>
          <td class="number">${prices.formatAmount(sectionTotal)}</td>
        </tr>
      </tbody>
    </table>`;
}

function renderTotals({ subtotal, tax, total, taxRatePct }, { formatAmount, formatTaxLabel }) {
  const renderRow = (label, amount, className) =>
    html`<tr class="${className}">
      <td>${label}</td>
      <td class="number">${formatAmount(amount)}</td>
    </tr>`;
  return html`<table class="totals">
    ${renderRow('Subtotal', subtotal)} ${renderRow(formatTaxLabel(taxRatePct), tax)}
    ${renderRow('Total', total, 'total')}
  </table>`;
}

function renderText(title, text) {
  if (!text) return null;
  return html`<h2>${title}</h2>
    <p>${renderMultilineText(text)}</p>`;
}

/** `snapshot` is from domain/quoteSnapshot.js and `prices` from createPriceFormatters. */
export function renderQuoteBody(snapshot, prices) {
  const { totalsByKind } = calculateQuoteBreakdown(snapshot);
  const sections = LINE_KINDS.map(({ id, title }) => ({
    title,
    lines: snapshot.lines.filter((line) => line.kind === id),
    sectionTotal: totalsByKind[id],
  })).filter(({ lines }) => lines.length > 0);
  return html`${sections.map((section) => renderSection(section, snapshot, prices))}
  ${renderTotals(snapshot, prices)} ${renderText('Notes', snapshot.notes)}
  ${renderText('Terms', snapshot.terms)}`;
}
