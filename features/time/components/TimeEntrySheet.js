import FormSheet from '../../../components/forms/FormSheet';
import FormTextField from '../../../components/forms/FormTextField';
import { createFormSchema } from '../../../domain/createFormSchema';
import { addDaysToTime, HOUR_MS, MINUTE_MS } from '../../../domain/timeEntries';
import { hasValidEnd, INVALID_END_MESSAGE, selectRunningEntry } from '../../../domain/timers';
import { useDeleteWithUndo } from '../../../hooks/useDeleteWithUndo';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { pickFields } from '../../../utils/collections';
import { addTimeEntry, updateTimeEntry } from '../services/timeCommands';
import DurationRow from './DurationRow';
import FormMomentField from './FormMomentField';

const FIELD_NAMES = ['start', 'end', 'note'];
const SCHEMA = createFormSchema('timeEntries', FIELD_NAMES).refine(hasValidEnd, {
  path: ['end'],
  message: INVALID_END_MESSAGE,
});
const ROUNDING_MS = 15 * MINUTE_MS;

/** The hour before now, or before the running timer, on the quarter hour. */
function getNewEntryValues(state) {
  const latestEnd = selectRunningEntry(state)?.start ?? Date.now();
  const end = latestEnd - (latestEnd % ROUNDING_MS);
  return { start: end - HOUR_MS, end, note: '' };
}

/** Edits `entry`, or without one logs time on `project`. A running entry has no end to edit. */
export default function TimeEntrySheet({ project, entry, onClose }) {
  const workspace = useWorkspace();
  const deleteWithUndo = useDeleteWithUndo();

  async function saveEntry(values, changedValues) {
    await (entry
      ? updateTimeEntry(workspace, entry, changedValues)
      : addTimeEntry(workspace, project, values));
    onClose();
  }

  const form = useSchemaForm({
    schema: SCHEMA,
    defaultValues: () =>
      entry ? pickFields(entry, FIELD_NAMES) : getNewEntryValues(workspace.store.getState()),
    onSubmit: saveEntry,
  });

  const hasEnd = form.getValues('end') !== null;

  function shiftEnd(dayCount) {
    if (hasEnd) form.setValue('end', addDaysToTime(form.getValues('end'), dayCount));
  }

  return (
    <FormSheet
      form={form}
      title={entry ? 'Edit time' : 'Add time'}
      deleteLabel="Delete entry"
      onDelete={entry && (() => deleteWithUndo('timeEntries', entry, entry.note || 'Time entry'))}
      onClose={onClose}
    >
      <FormMomentField form={form} name="start" label="Start" onDayShift={shiftEnd} />
      {hasEnd && <FormMomentField form={form} name="end" label="End" />}
      {hasEnd && <DurationRow form={form} />}
      <FormTextField form={form} name="note" label="Note" placeholder="What you worked on" />
    </FormSheet>
  );
}
