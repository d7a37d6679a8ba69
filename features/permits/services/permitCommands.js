import { createRecord, updateRecord } from '../../../domain/records/changes';

export function addPermit({ store }, projectId, fields) {
  return store.commit({
    label: `Add permit “${fields.type}”`,
    changes: [createRecord('permits', { projectId, ...fields })],
  });
}

export function updatePermit({ store }, permit, fields) {
  return store.commit({
    label: `Edit permit “${fields.type ?? permit.type}”`,
    changes: [updateRecord('permits', permit, fields)],
  });
}
