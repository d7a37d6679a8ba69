import FormSheet from '../../../components/forms/FormSheet';
import FormTextField from '../../../components/forms/FormTextField';
import { createFormSchema } from '../../../domain/createFormSchema';
import { useDeleteWithUndo } from '../../../hooks/useDeleteWithUndo';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { addChecklist, updateChecklist } from '../services/checklistCommands';

const SCHEMA = createFormSchema('checklists', ['title']);

/** Renames or deletes `checklist`. Without one it adds an empty checklist to `project`. */
export default function ChecklistTitleSheet({ project, checklist, onClose }) {
  const workspace = useWorkspace();
  const deleteWithUndo = useDeleteWithUndo();

  async function saveChecklist(values, changedValues) {
    await (checklist
      ? updateChecklist(workspace, checklist, changedValues)
      : addChecklist(workspace, project, values));
    onClose();
  }

  const form = useSchemaForm({
    schema: SCHEMA,
    defaultValues: { title: checklist?.title ?? '' },
    onSubmit: saveChecklist,
  });

  return (
    <FormSheet
      form={form}
      title={checklist ? 'Edit checklist' : 'Blank checklist'}
      deleteLabel="Delete checklist"
      onDelete={checklist && (() => deleteWithUndo('checklists', checklist, checklist.title))}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="title"
        label="Title"
        autoFocus={!checklist}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
