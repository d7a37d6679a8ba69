import { FREE_PLAN_LIMITS, selectCanActivateProject } from '../../../domain/plans';
import { createRecord, createRecordId, updateRecord } from '../../../domain/records/changes';
import { selectRecord } from '../../../domain/records/selectors';
import { UserError } from '../../../utils/UserError';
import { requireOpenProject } from './requireOpenProject';

/** The project's copy of the form's `client`, and the change that creates a new client. */
function resolveClient(state, client) {
  if (!client) return { clientFields: {}, clientChanges: [] };
  const clientId = client.id ?? createRecordId();
  // Another device may have edited the client since the form listed it.
  const { name, phone, email } = selectRecord(state, 'participants', clientId) ?? client;
  return {
    clientFields: { clientId, clientName: name, clientPhone: phone, clientEmail: email },
    clientChanges: client.id
      ? []
      : [createRecord('participants', { id: clientId, kind: 'client', name, phone, email })],
  };
}

/** Creates a project from the values of PROJECT_SCHEMA, and resolves to its id. */
export async function createProject({ store }, { client, coordinate, ...fields }) {
  const id = createRecordId();
  await store.commit((state) => {
    if (!selectCanActivateProject(state)) {
      throw new UserError(
        `The free plan has room for ${FREE_PLAN_LIMITS.activeProjectCount} active projects. Close one, or upgrade to Pro.`,
      );
    }
    const { clientFields, clientChanges } = resolveClient(state, client);
    return {
      label: `Add project “${fields.title}”`,
      changes: [
        ...clientChanges,
        createRecord('projects', { id, ...fields, ...coordinate, ...clientFields }),
      ],
    };
  });
  return id;
}

/** Saves the values of PROJECT_SCHEMA that the user changed. */
export function updateProject({ store }, projectId, { client, coordinate, ...fields }) {
  return store.commit((state) => {
    const project = requireOpenProject(state, projectId);
    const { clientFields, clientChanges } = resolveClient(state, client);
    return {
      label: `Edit project “${fields.title ?? project.title}”`,
      changes: [
        ...clientChanges,
        updateRecord('projects', project, { ...fields, ...coordinate, ...clientFields }),
      ],
    };
  });
}
