import { toStoredPeriod } from '../../../domain/events';
import { createRecord, deleteRecord, updateRecord } from '../../../domain/records/changes';
import { selectIsOwner, selectRecord } from '../../../domain/records/selectors';
import { isProjectActive } from '../../../domain/stages';
import { pickFields } from '../../../utils/collections';
import { UserError } from '../../../utils/UserError';

const PERIOD_FIELD_NAMES = ['start', 'end', 'allDay'];
const CONTENT_FIELD_NAMES = ['title', 'notes', ...PERIOD_FIELD_NAMES];

function checkProject(state, projectId) {
  const project = selectRecord(state, 'projects', projectId);
  const isAllowed = projectId ? project && isProjectActive(project) : selectIsOwner(state);
  if (!isAllowed) throw new UserError('Choose one of your current projects for this event.');
}

/** `values` are those of the event form, with a local period. */
export function addEvent({ store }, { projectId = null, ...values }) {
  return store.commit((state) => {
    checkProject(state, projectId);
    return {
      label: `Add event “${values.title}”`,
      changes: [createRecord('events', { ...values, ...toStoredPeriod(values), projectId })],
    };
  });
}

/** Saves the fields named in `changedValues`. The period's fields are saved together. */
export function updateEvent({ store }, event, values, changedValues) {
  const { projectId = event.projectId, ...changedFields } = changedValues;
  const isPeriodChanged = PERIOD_FIELD_NAMES.some((name) => name in changedFields);
  const fields = { ...changedFields, ...(isPeriodChanged && toStoredPeriod(values)) };
  return store.commit((state) => {
    const current = selectRecord(state, 'events', event.id, event.projectId);
    if (!current) throw new UserError('This event was deleted or moved on another device.');
    const label = `Edit event “${values.title}”`;
    if (projectId === event.projectId)
      return { label, changes: [updateRecord('events', current, fields)] };

    // `projectId` decides who reads an event and is immutable, so the event is replaced.
    checkProject(state, projectId);
    const copy = { ...pickFields(current, CONTENT_FIELD_NAMES), ...fields, projectId };
    return { label, changes: [deleteRecord('events', current), createRecord('events', copy)] };
  });
}
