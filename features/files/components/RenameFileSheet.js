import { z } from 'zod';
import FormSheet from '../../../components/forms/FormSheet';
import FormTextField from '../../../components/forms/FormTextField';
import { requiredText } from '../../../domain/fields';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { MAX_BASE_NAME_LENGTH, renameFile } from '../services/fileCommands';
import { splitFileName } from '../services/fileTypes';

const SCHEMA = z.object({ baseName: requiredText(MAX_BASE_NAME_LENGTH, 'Enter a file name.') });

export default function RenameFileSheet({ file, onClose }) {
  const workspace = useWorkspace();
  const { baseName, extension } = splitFileName(file.name);
  const form = useSchemaForm({
    schema: SCHEMA,
    defaultValues: { baseName },
    onSubmit: (values) => renameFile(workspace, file, values.baseName).then(onClose),
  });
  return (
    <FormSheet form={form} title="Rename file" onClose={onClose}>
      <FormTextField
        form={form}
        name="baseName"
        label="File name"
        suffix={extension && `.${extension}`}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
