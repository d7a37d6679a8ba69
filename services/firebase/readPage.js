import { getDocsFromServer, limit, query, startAfter } from 'firebase/firestore';
import { createFirestoreQuery } from './createFirestoreQuery';
import { toRecord } from './toRecord';

const PAGE_SIZE = 400;

/** One page of a sync query in order of server time. `nextPosition` is null after the last page. */
export async function readPage(firestore, syncQuery, position) {
  const orderedQuery = createFirestoreQuery(firestore, { ...syncQuery, isOrdered: true });
  const { docs } = await getDocsFromServer(
    query(orderedQuery, limit(PAGE_SIZE), ...(position ? [startAfter(position)] : [])),
  );
  // A pending write sorts last and ends the paging; the listener that follows delivers it.
  const documents = docs.filter((document) => !document.metadata.hasPendingWrites);
  return { records: documents.map(toRecord), nextPosition: documents[PAGE_SIZE - 1] ?? null };
}
