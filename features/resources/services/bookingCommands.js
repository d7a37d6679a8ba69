import { createRecord, updateRecord } from '../../../domain/records/changes';

export function addBooking({ store }, projectId, fields) {
  return store.commit({
    label: `Book “${fields.name}”`,
    changes: [createRecord('resources', { projectId, ...fields })],
  });
}

export function updateBooking({ store }, booking, fields) {
  return store.commit({
    label: `Edit booking “${fields.name ?? booking.name}”`,
    changes: [updateRecord('resources', booking, fields)],
  });
}
