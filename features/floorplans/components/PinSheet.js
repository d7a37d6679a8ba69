import { useRef } from 'react';
import Button from '../../../components/Button';
import FormSheet from '../../../components/forms/FormSheet';
import FormTextField from '../../../components/forms/FormTextField';
import { createFormSchema } from '../../../domain/createFormSchema';
import { useDeleteWithUndo } from '../../../hooks/useDeleteWithUndo';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { annotatePin } from '../services/floorplanCommands';

const SCHEMA = createFormSchema('floorplanPins', ['note']);

/** Edits the note of `pin`. "Move pin" saves the note first, then calls `onMove`. */
export default function PinSheet({ pin, onMove, onClose }) {
  const workspace = useWorkspace();
  const deleteWithUndo = useDeleteWithUndo();
  const isMoveRequested = useRef(false);
  const form = useSchemaForm({
    schema: SCHEMA,
    defaultValues: { note: pin.note },
    onSubmit: async (values, changedValues) => {
      if ('note' in changedValues) await annotatePin(workspace, pin, changedValues.note);
      onClose();
      if (isMoveRequested.current) onMove();
    },
  });

  async function saveAndMove() {
    isMoveRequested.current = true;
    await form.submit();
    isMoveRequested.current = false;
  }

  return (
    <FormSheet
      form={form}
      title={`Pin ${pin.number}`}
      deleteLabel="Delete pin"
      onDelete={() => deleteWithUndo('floorplanPins', pin, `Pin ${pin.number}`)}
      onClose={onClose}
    >
      <FormTextField form={form} name="note" label="Note" placeholder="What goes here?" multiline />
      <Button label="Move pin" icon="move-outline" variant="secondary" onPress={saveAndMove} />
    </FormSheet>
  );
}
