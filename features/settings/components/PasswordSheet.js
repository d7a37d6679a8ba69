import { z } from 'zod';
import FormPasswordField from '../../../components/forms/FormPasswordField';
import FormSheet from '../../../components/forms/FormSheet';
import OfflineNotice from '../../../components/OfflineNotice';
import { currentPassword, newPassword } from '../../../domain/credentials';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';

const SCHEMA = z.object({ currentPassword, newPassword });

export default function PasswordSheet({ onClose }) {
  const { account } = useServices().backend;
  const showToast = useToast();
  const form = useSchemaForm({
    schema: SCHEMA,
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: async (passwords) => {
      await account.changePassword(passwords);
      showToast({ message: 'Password changed' });
      onClose();
    },
  });
  return (
    <FormSheet form={form} title="Change password" onClose={onClose}>
      <FormPasswordField
        form={form}
        name="currentPassword"
        label="Current password"
        nextName="newPassword"
      />
      <FormPasswordField
        form={form}
        name="newPassword"
        label="New password"
        isNew
        hint="At least 8 characters. Your other phones will ask you to sign in again."
        onSubmitEditing={form.submit}
      />
      <OfflineNotice message="Changing your password needs a connection." />
    </FormSheet>
  );
}
