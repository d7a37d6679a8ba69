import { useMemo, useState } from 'react';
import FormPickerField from '../../../components/forms/FormPickerField';
import FormScreen from '../../../components/forms/FormScreen';
import FormTextField from '../../../components/forms/FormTextField';
import { createDefaultPeriod, toLocalPeriod } from '../../../domain/events';
import { selectRecord } from '../../../domain/records/selectors';
import { isProjectActive } from '../../../domain/stages';
import { useIsOwner, useRecords } from '../../../hooks/useRecords';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { pickFields, sortItems } from '../../../utils/collections';
import { getCurrentDate } from '../../../utils/dates';
import { normalizeText } from '../../../utils/text';
import { createEventSchema } from '../services/createEventSchema';
import { addEvent, updateEvent } from '../services/eventCommands';
import EventPeriodFields from './EventPeriodFields';

function listProjectOptions(projects, linkedProjectId) {
  const options = projects
    .filter((project) => isProjectActive(project) || project.id === linkedProjectId)
    .map(({ id, title, address }) => ({ id, label: title, subtitle: address }));
  return sortItems(options, ({ label }) => normalizeText(label));
}

/** Edits the event `eventId` of `projectId`, or without `eventId` adds one on `date`. */
export default function EventForm({ eventId, projectId, date = getCurrentDate(), onSaved }) {
  const workspace = useWorkspace();
  const isOwner = useIsOwner();
  const projects = useRecords('projects');
  const options = useMemo(() => listProjectOptions(projects, projectId), [projects, projectId]);
  // Read once: saving with another project deletes this record while the form is still open.
  const [event] = useState(() =>
    selectRecord(workspace.store.getState(), 'events', eventId, projectId),
  );
  const onlyProjectId = !isOwner && options.length === 1 ? options[0].id : null;
  const form = useSchemaForm({
    schema: createEventSchema({ isOwner }),
    defaultValues: event
      ? { ...pickFields(event, ['title', 'notes', 'projectId']), ...toLocalPeriod(event) }
      : { title: '', notes: '', projectId: onlyProjectId, ...createDefaultPeriod(date) },
    onSubmit: async (values, changedValues) => {
      if (event) await updateEvent(workspace, event, values, changedValues);
      else await addEvent(workspace, values);
      onSaved();
    },
  });
  return (
    <FormScreen form={form} title={event ? 'Edit event' : 'New event'}>
      <FormTextField
        form={form}
        name="title"
        label="Title"
        placeholder="Such as a site visit"
        autoFocus={!event}
      />
      <EventPeriodFields form={form} />
      {options.length > 0 && (
        <FormPickerField
          form={form}
          name="projectId"
          label="Project"
          placeholder={isOwner ? 'None' : 'Choose'}
          hint={
            isOwner
              ? 'Everyone on the project sees it. Without one, only you do.'
              : 'Everyone on the project sees it.'
          }
          options={options}
          isOptional={isOwner}
        />
      )}
      <FormTextField form={form} name="notes" label="Notes" multiline />
    </FormScreen>
  );
}
