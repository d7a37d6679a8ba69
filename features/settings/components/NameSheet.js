import FormSheet from '../../../components/forms/FormSheet';
import FormTextField from '../../../components/forms/FormTextField';
import { createFormSchema } from '../../../domain/createFormSchema';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { renameUser } from '../services/settingsCommands';

const SCHEMA = createFormSchema('users', ['name']);

export default function NameSheet({ user, onClose }) {
  const workspace = useWorkspace();
  const form = useSchemaForm({
    schema: SCHEMA,
    defaultValues: { name: user.name },
    onSubmit: async (values, { name }) => {
      if (name) await renameUser(workspace, name);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title="Change name" onClose={onClose}>
      <FormTextField
        form={form}
        name="name"
        label="Your name"
        kind="name"
        autoComplete="name"
        hint="Your team sees this, and it goes on your new forum posts."
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
