import FormSheet from '../../../components/forms/FormSheet';
import FormTextField from '../../../components/forms/FormTextField';
import { createFormSchema } from '../../../domain/createFormSchema';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { updatePhoto } from '../services/photoCommands';

const SCHEMA = createFormSchema('photos', ['caption']);

export default function CaptionSheet({ photo, onClose }) {
  const workspace = useWorkspace();
  const form = useSchemaForm({
    schema: SCHEMA,
    defaultValues: { caption: photo.caption },
    onSubmit: (values, changedValues) => updatePhoto(workspace, photo, changedValues).then(onClose),
  });
  return (
    <FormSheet form={form} title="Photo caption" onClose={onClose}>
      <FormTextField
        form={form}
        name="caption"
        label="What it shows"
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
