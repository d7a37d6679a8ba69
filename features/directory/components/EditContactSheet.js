import FormSheet from '../../../components/forms/FormSheet';
import Text from '../../../components/Text';
import { createFormSchema } from '../../../domain/createFormSchema';
import { selectTable } from '../../../domain/records/selectors';
import { useDeleteWithUndo } from '../../../hooks/useDeleteWithUndo';
import { useStableSelector } from '../../../hooks/useRecords';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { pickFields } from '../../../utils/collections';
import { updateContact } from '../services/contactCommands';
import ContactFields from './ContactFields';

const FIELD_NAMES = ['name', 'phone', 'email'];
const SCHEMA = createFormSchema('participants', FIELD_NAMES);

// Recently deleted projects count, since they can be restored.
const selectIsClientOfProject = (state, contact) =>
  Object.values(selectTable(state, 'projects')).some((project) => project.clientId === contact.id);

export default function EditContactSheet({ contact, onDeleted, onClose }) {
  const workspace = useWorkspace();
  const deleteWithUndo = useDeleteWithUndo();
  const hasProjects = useStableSelector((state) => selectIsClientOfProject(state, contact));
  const form = useSchemaForm({
    schema: SCHEMA,
    defaultValues: pickFields(contact, FIELD_NAMES),
    onSubmit: async (values, changedValues) => {
      await updateContact(workspace, contact, changedValues);
      onClose();
    },
  });

  async function deleteContact() {
    const { isSuccess } = await deleteWithUndo('participants', contact.participant, contact.name);
    if (isSuccess) onDeleted();
  }

  return (
    <FormSheet
      form={form}
      title="Edit contact"
      onDelete={contact.member || hasProjects ? undefined : deleteContact}
      onClose={onClose}
    >
      <ContactFields form={form} contact={contact} />
      {hasProjects && (
        <Text variant="caption">
          Changes show on their projects. Quotes you’ve sent stay as sent.
        </Text>
      )}
      {contact.member?.status === 'active' && (
        <Text variant="caption">People on your team change their own name in Settings.</Text>
      )}
    </FormSheet>
  );
}
