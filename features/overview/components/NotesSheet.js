import FormSheet from '../../../components/forms/FormSheet';
import FormTextField from '../../../components/forms/FormTextField';
import { createFormSchema } from '../../../domain/createFormSchema';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { pickFields } from '../../../utils/collections';
import { updateProjectNotes } from '../services/overviewCommands';

const FIELD_NAMES = ['accessNotes', 'description'];
const SCHEMA = createFormSchema('projects', FIELD_NAMES);

export default function NotesSheet({ project, onClose }) {
  const workspace = useWorkspace();
  const form = useSchemaForm({
    schema: SCHEMA,
    defaultValues: pickFields(project, FIELD_NAMES),
    onSubmit: (values, changedValues) =>
      updateProjectNotes(workspace, project, changedValues).then(onClose),
  });
  return (
    <FormSheet form={form} title="Job notes" onClose={onClose}>
      <FormTextField
        form={form}
        name="accessNotes"
        label="Site access"
        hint="Everyone on this project can read these."
        placeholder="Keys, parking, alarms, pets"
        multiline
      />
      <FormTextField form={form} name="description" label="Description" multiline />
    </FormSheet>
  );
}
