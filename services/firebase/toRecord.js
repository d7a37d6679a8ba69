import { Timestamp } from 'firebase/firestore';

/** Converts a document to a plain record, with timestamps as epoch milliseconds. */
export function toRecord(documentSnapshot) {
  const record = documentSnapshot.data();
  for (const name in record) {
    if (record[name] instanceof Timestamp) record[name] = Math.floor(record[name].toMillis());
  }
  record.id = documentSnapshot.id;
  return record;
}
