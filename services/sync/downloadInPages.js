import { applySnapshot } from './applySnapshot';

// Covers commits whose server timestamps are visible out of order.
const CURSOR_OVERLAP_MS = 5000;
// Marks a finished download of an empty collection; 0 means that there has been none.
const EMPTY_CURSOR = 1;

/** The server time after which a query resumes from `cursor`, or null to start from the beginning. */
export const getResumeTime = (cursor) =>
  cursor > CURSOR_OVERLAP_MS ? cursor - CURSOR_OVERLAP_MS : null;

/**
 * The first download of an `isPaged` query. A listener delivers nothing until it has everything, so
 * this saves page by page and resumes after an interruption. It sets the query's cursor at the end.
 * `onMorePages` is called whenever another page is to follow.
 */
export async function downloadInPages({ query, store, remote, isCurrent, onMorePages }) {
  const [cursorKey] = query.cursorKeys;
  const progressKey = `${cursorKey}:progress`;
  let newestTime = store.getCursors()[progressKey] ?? EMPTY_CURSOR;
  const pageQuery = { ...query, changedAfter: getResumeTime(newestTime) };
  let position = null;
  do {
    const { records, nextPosition } = await remote.readPage(pageQuery, position);
    position = nextPosition;
    if (position && isCurrent()) onMorePages?.();
    newestTime = Math.max(newestTime, ...records.map((record) => record.serverUpdatedAt));
    const cursors = { [position ? progressKey : cursorKey]: newestTime };
    await applySnapshot(store, {
      collection: query.collection,
      records,
      getCursors: () => (isCurrent() ? cursors : null),
      isObsolete: () => !isCurrent(),
    });
  } while (position && isCurrent());
}
