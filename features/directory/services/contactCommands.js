import { createRecord, updateRecord } from '../../../domain/records/changes';
import { selectTable } from '../../../domain/records/selectors';

export function addContact({ store }, fields) {
  return store.commit({
    label: `Add “${fields.name}” to the directory`,
    changes: [createRecord('participants', fields)],
  });
}

/** Assignees read the client's details from the project. A deleted project may yet be restored. */
function listClientCopyChanges(state, client) {
  const fields = { clientName: client.name, clientPhone: client.phone, clientEmail: client.email };
  return Object.values(selectTable(state, 'projects'))
    .filter((project) => project.clientId === client.id && !project.purged)
    .map((project) => updateRecord('projects', project, fields));
}

function listContactChanges(state, { id, name, email, participant }, fields) {
  if (!participant)
    return [createRecord('participants', { kind: 'team', memberId: id, name, email, ...fields })];
  const latest = selectTable(state, 'participants')[participant.id];
  return [
    updateRecord('participants', participant, fields),
    ...listClientCopyChanges(state, { ...latest, ...fields }),
  ];
}

/** `contact` is from contactSelectors.js, and `fields` are only those that the user changed. */
export function updateContact({ store }, contact, fields) {
  return store.commit((state) => ({
    label: `Edit “${fields.name ?? contact.name}”`,
    changes: listContactChanges(state, contact, fields),
  }));
}
