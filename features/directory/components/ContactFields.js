import { useWatch } from 'react-hook-form';
import FormTextField from '../../../components/forms/FormTextField';
import Notice from '../../../components/Notice';
import { findLikelyDuplicate } from '../../../domain/contacts';
import { useStableSelector } from '../../../hooks/useRecords';
import { selectContacts } from '../services/contactSelectors';

const MATCH_DESCRIPTIONS = {
  name: 'a similar name',
  phone: 'this phone number',
  email: 'this email',
};

function DuplicateWarning({ form, contactId }) {
  const contacts = useStableSelector(selectContacts);
  const values = useWatch({ control: form.control });
  const duplicate = findLikelyDuplicate(
    contacts.filter((contact) => contact.id !== contactId),
    values,
  );
  if (!duplicate) return null;
  return (
    <Notice
      kind="warning"
      message={`${duplicate.contact.name} is already in your directory with ${MATCH_DESCRIPTIONS[duplicate.field]}. Save only if this is someone else.`}
    />
  );
}

/** `contact` is the one being edited, if any. A member's name and address are their own to set. */
export default function ContactFields({ form, contact }) {
  const member = contact?.member;
  return (
    <>
      {member?.status !== 'active' && (
        <FormTextField
          form={form}
          name="name"
          label="Name"
          kind="name"
          autoComplete="off"
          nextName="phone"
        />
      )}
      <FormTextField
        form={form}
        name="phone"
        label="Phone"
        kind="phone"
        autoComplete="off"
        nextName={member ? undefined : 'email'}
      />
      {!member && (
        <FormTextField
          form={form}
          name="email"
          label="Email"
          kind="email"
          autoComplete="off"
          onSubmitEditing={form.submit}
        />
      )}
      <DuplicateWarning form={form} contactId={contact?.id} />
    </>
  );
}
