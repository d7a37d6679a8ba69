import { collection, orderBy, query, startAfter, Timestamp, where } from 'firebase/firestore';

/** Builds a query of services/sync/queries.js. `changedAfter` and `isOrdered` sort by server time. */
export function createFirestoreQuery(firestore, { path, filters, changedAfter, isOrdered }) {
  const constraints = filters.map((filter) => where(...filter));
  if (changedAfter || isOrdered) constraints.push(orderBy('serverUpdatedAt'));
  // Unlike where('>'), a bound matches a pending server timestamp. The SDK then flags the document
  // until the listener has caught up, and never passes off a write's reply as the listener's.
  if (changedAfter) constraints.push(startAfter(Timestamp.fromMillis(changedAfter)));
  return query(collection(firestore, path), ...constraints);
}
