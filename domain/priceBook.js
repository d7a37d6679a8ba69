import { v5 as createNameUuid } from 'uuid';
import { memoizeByReference } from '../utils/memoizeByReference';
import { createSearchMatcher, normalizeText } from '../utils/text';
import { createRecord, createRecordId } from './records/changes';
import { selectRecord, selectRecords } from './records/selectors';

const ID_NAMESPACE = '6f0c1f0e-5a57-4c0b-9d53-2f1f6f6b8a41';
const SUGGESTION_COUNT = 3;

/** The item of the same `kind` and `description`, ignoring case and accents. */
export function selectMatchingItem(state, { kind, description }) {
  const searchText = normalizeText(description);
  return selectRecords(state, 'priceBookItems').find(
    (item) => item.searchText === searchText && item.kind === kind,
  );
}

export function toItemFields({ kind, description, unit, unitPrice }) {
  return { kind, description, searchText: normalizeText(description), unit, unitPrice };
}

// An id derived from the name merges an item that two offline devices both add.
function selectNewItemId(state, { kind, searchText }) {
  const id = createNameUuid(new TextEncoder().encode(`${kind}:${searchText}`), ID_NAMESPACE);
  const belongsToRenamedItem = Boolean(selectRecord(state, 'priceBookItems', id));
  return belongsToRenamedItem ? createRecordId() : id;
}

/** The change that adds `line` to the price book, or updates the unit and price of its item. */
export function createRememberChange(state, line, now = Date.now()) {
  const fields = toItemFields(line);
  const id = selectMatchingItem(state, line)?.id ?? selectNewItemId(state, fields);
  return createRecord('priceBookItems', { id, ...fields, lastUsedAt: now, deleted: false });
}

/** The best matches of `kind`: those that start with `query`, then the most recently used. */
export function suggestItems(items, { kind, query }) {
  const prefix = normalizeText(query);
  const matchesQuery = createSearchMatcher(query);
  // Keeping only the best few avoids sorting thousands of matches on each keystroke.
  const best = [];
  for (const item of items) {
    if (item.kind !== kind || !matchesQuery(item.searchText)) continue;
    const score = item.lastUsedAt + (item.searchText.startsWith(prefix) ? 2 ** 50 : 0);
    if (best.length === SUGGESTION_COUNT && score <= best[SUGGESTION_COUNT - 1].score) continue;
    const index = best.findIndex((other) => score > other.score);
    best.splice(index === -1 ? best.length : index, 0, { item, score });
    best.length = Math.min(best.length, SUGGESTION_COUNT);
  }
  return best.map(({ item }) => item);
}

const sortByDescription = memoizeByReference((items) =>
  [...items].sort((left, right) => (left.searchText < right.searchText ? -1 : 1)),
);

/** The `items` that contain every word of `query`, in alphabetical order. */
export function searchItems(items, query) {
  const matchesQuery = createSearchMatcher(query);
  return sortByDescription(items).filter((item) => matchesQuery(item.searchText));
}
