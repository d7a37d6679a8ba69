import FormSheet from '../../../components/forms/FormSheet';
import FormTextField from '../../../components/forms/FormTextField';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { CLIENT_SCHEMA } from '../services/projectFormSchema';

const EMPTY_CLIENT = { name: '', phone: '', email: '' };

/** Collects a client for the project form, which saves both together. `draft` is an earlier entry. */
export default function NewClientSheet({ draft, onSelect, onClose }) {
  const form = useSchemaForm({
    schema: CLIENT_SCHEMA,
    defaultValues: draft ?? EMPTY_CLIENT,
    onSubmit: (client) => onSelect(client),
  });
  return (
    <FormSheet form={form} title="New client" submitLabel="Add client" onClose={onClose}>
      <FormTextField form={form} name="name" label="Client name" kind="name" nextName="phone" />
      <FormTextField form={form} name="phone" label="Phone" kind="phone" nextName="email" />
      <FormTextField
        form={form}
        name="email"
        label="Email"
        kind="email"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
