import { useWatch } from 'react-hook-form';
import FormSheet from '../../../components/forms/FormSheet';
import FormTextField from '../../../components/forms/FormTextField';
import Notice from '../../../components/Notice';
import { findLikelyDuplicate } from '../../../domain/contacts';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { CLIENT_SCHEMA } from '../services/projectFormSchema';

const EMPTY_CLIENT = { name: '', phone: '', email: '' };

function DuplicateNotice({ form, clients, onSelect }) {
  const duplicate = findLikelyDuplicate(clients, useWatch({ control: form.control }))?.contact;
  if (!duplicate) return null;
  return (
    <Notice
      kind="warning"
      message={`This looks like ${duplicate.name}, who is already your client.`}
      action={{ label: 'Use that client', onPress: () => onSelect(duplicate) }}
    />
  );
}

/** Collects a client for the project form, which saves both together. `draft` is an earlier entry. */
export default function NewClientSheet({ draft, clients, onSelect, onClose }) {
  const form = useSchemaForm({
    schema: CLIENT_SCHEMA,
    defaultValues: draft ?? EMPTY_CLIENT,
    onSubmit: (client) => onSelect(client),
  });
  return (
    <FormSheet form={form} title="New client" submitLabel="Add client" onClose={onClose}>
      <FormTextField
        form={form}
        name="name"
        label="Client name"
        kind="name"
        autoComplete="off"
        nextName="phone"
      />
      <FormTextField
        form={form}
        name="phone"
        label="Phone"
        kind="phone"
        autoComplete="off"
        nextName="email"
      />
      <FormTextField
        form={form}
        name="email"
        label="Email"
        kind="email"
        autoComplete="off"
        onSubmitEditing={form.submit}
      />
      <DuplicateNotice form={form} clients={clients} onSelect={onSelect} />
    </FormSheet>
  );
}
