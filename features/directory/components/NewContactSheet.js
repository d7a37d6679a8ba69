import FormChipField from '../../../components/forms/FormChipField';
import FormSheet from '../../../components/forms/FormSheet';
import { createFormSchema } from '../../../domain/createFormSchema';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { useToast } from '../../../hooks/useToast';
import { addContact } from '../services/contactCommands';
import ContactFields from './ContactFields';

const SCHEMA = createFormSchema('participants', ['kind', 'name', 'phone', 'email']);
const KIND_OPTIONS = [
  { id: 'client', label: 'Client' },
  { id: 'team', label: 'Team contact' },
];

/** `filterKind` is the directory's current filter, which presets the kind. */
export default function NewContactSheet({ filterKind, onClose }) {
  const workspace = useWorkspace();
  const showToast = useToast();
  const form = useSchemaForm({
    schema: SCHEMA,
    defaultValues: {
      kind: filterKind === 'team' ? 'team' : 'client',
      name: '',
      phone: '',
      email: '',
    },
    onSubmit: async (values) => {
      await addContact(workspace, values);
      showToast({ message: `Added ${values.name}` });
      onClose();
    },
  });
  return (
    <FormSheet form={form} title="New contact" onClose={onClose}>
      <FormChipField form={form} name="kind" label="Type" options={KIND_OPTIONS} />
      <ContactFields form={form} />
    </FormSheet>
  );
}
