import { groupItems } from '../utils/collections';
import { addDaysToDate, getCurrentDate } from '../utils/dates';
import { memoizeByReference } from '../utils/memoizeByReference';
import { parseQuoteNumber } from './quoteNumbers';
import { listLiveRecords, selectTable } from './records/selectors';

export const MAX_LINE_COUNT = 200;
const VALIDITY_DAY_COUNT = 30;
const NO_LINES = [];

export const LINE_KINDS = [
  { id: 'service', label: 'Service', title: 'Services' },
  { id: 'material', label: 'Material', title: 'Materials' },
];

/** What a line says to the client. */
export const LINE_FIELD_NAMES = ['kind', 'description', 'qty', 'unit', 'unitPrice'];

/** What the owner sets on a quote besides its lines. */
export const DETAIL_FIELD_NAMES = [
  'currency',
  'taxRatePct',
  'validUntil',
  'notes',
  'terms',
  'showsSectionTotalsOnly',
];

export const TOTAL_FIELD_NAMES = ['subtotal', 'tax', 'total'];

export function getDefaultDetails({ currency, taxRatePct, defaultTerms }) {
  return {
    currency,
    taxRatePct,
    validUntil: addDaysToDate(getCurrentDate(), VALIDITY_DAY_COUNT),
    notes: '',
    terms: defaultTerms,
    showsSectionTotalsOnly: false,
  };
}

const getRevision = (quote) => parseQuoteNumber(quote.number).revision;

const listNewestFirst = memoizeByReference((table) =>
  [...listLiveRecords(table)].sort(
    (left, right) => getRevision(right) - getRevision(left) || right.createdAt - left.createdAt,
  ),
);

/** Every version of the project's quote, newest first. */
export function selectQuotes(state, projectId) {
  return listNewestFirst(selectTable(state, 'quotes', projectId));
}

// Two devices can assign one position; the id gives both the same order.
const compareLines = (left, right) =>
  left.position - right.position || (left.id < right.id ? -1 : 1);

const indexLinesByQuoteId = memoizeByReference((table) =>
  groupItems([...listLiveRecords(table)].sort(compareLines), (line) => line.quoteId),
);

/** The editable line records of `quote`, in order. */
export function selectDraftLines(state, { id, projectId }) {
  return indexLinesByQuoteId(selectTable(state, 'quoteLines', projectId)).get(id) ?? NO_LINES;
}

/** The stored status, or for an unanswered quote 'replaced' or 'expired'. `quotes` is newest first. */
export function getDisplayStatus(quote, quotes, currentDate) {
  if (quote.status !== 'sent') return quote.status;
  if (quotes.find((other) => other.status !== 'draft').id !== quote.id) return 'replaced';
  return quote.sentSnapshot.validUntil < currentDate ? 'expired' : 'sent';
}
