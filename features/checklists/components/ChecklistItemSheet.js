import FormSheet from '../../../components/forms/FormSheet';
import FormTextField from '../../../components/forms/FormTextField';
import { createFormSchema } from '../../../domain/createFormSchema';
import { useAddedHint } from '../../../hooks/useAddedHint';
import { useDeleteWithUndo } from '../../../hooks/useDeleteWithUndo';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { addChecklistItem, updateChecklistItem } from '../services/checklistCommands';

const SCHEMA = createFormSchema('checklistItems', ['text']);

/** Edits `item`. Without one it adds to `checklist`, and stays open for the next item. */
export default function ChecklistItemSheet({ checklist, item, onClose }) {
  const workspace = useWorkspace();
  const deleteWithUndo = useDeleteWithUndo();
  const [hint, confirmAdded] = useAddedHint();

  async function saveItem(values, changedValues) {
    if (item) {
      await updateChecklistItem(workspace, item, changedValues);
      onClose();
    } else {
      await addChecklistItem(workspace, checklist, values);
      confirmAdded(values.text);
      form.reset();
    }
  }

  const form = useSchemaForm({
    schema: SCHEMA,
    defaultValues: { text: item?.text ?? '' },
    onSubmit: saveItem,
  });

  return (
    <FormSheet
      form={form}
      title={item ? 'Edit item' : `Add to ${checklist.title}`}
      submitLabel={item ? 'Save' : 'Add item'}
      deleteLabel="Delete item"
      onDelete={item && (() => deleteWithUndo('checklistItems', item, item.text))}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="text"
        label="What needs checking"
        hint={hint}
        autoFocus={!item}
        submitBehavior="submit"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
