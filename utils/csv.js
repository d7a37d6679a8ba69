import Papa from 'papaparse';

/** Spreadsheets read a CSV file as UTF-8 only if it starts with this byte order mark. */
export const CSV_PREFIX = '\uFEFF';

// Papa's own pattern misses a formula that spans lines.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** CSV lines for `rows`, which are arrays. Text that looks like a formula stays text. */
export function formatCsvRows(rows) {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
