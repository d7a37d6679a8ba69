import { v4 as createUuid } from 'uuid';

// A command is `{ label, changes }`. These functions build its changes.

export const createRecordId = () => createUuid();

/** Creates a record. If `id` already exists, the mutable fields in `fields` are updated instead. */
export function createRecord(collection, { id = createRecordId(), ...fields }) {
  return { type: 'create', collection, id, projectId: fields.projectId, fields };
}

export function updateRecord(collection, record, fields) {
  return { type: 'update', collection, id: record.id, projectId: record.projectId, fields };
}

export function deleteRecord(collection, record) {
  return updateRecord(collection, record, { deleted: true });
}

export function restoreRecord(collection, record) {
  return updateRecord(collection, record, { deleted: false });
}
