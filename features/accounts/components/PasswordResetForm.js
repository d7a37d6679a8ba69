import { useState } from 'react';
import FormTextField from '../../../components/forms/FormTextField';
import SubmitButton from '../../../components/forms/SubmitButton';
import Notice from '../../../components/Notice';
import { passwordResetSchema } from '../../../domain/credentials';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useServices } from '../../../hooks/useServices';

export default function PasswordResetForm({ initialEmail }) {
  const { auth } = useServices().backend;
  const [sentEmail, setSentEmail] = useState(null);
  const form = useSchemaForm({
    schema: passwordResetSchema,
    defaultValues: { email: initialEmail },
    onSubmit: async ({ email }) => {
      await auth.sendPasswordReset(email);
      setSentEmail(email);
    },
  });
  return (
    <>
      <FormTextField
        form={form}
        name="email"
        label="Email"
        kind="email"
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      {sentEmail && (
        <Notice
          icon="mail-outline"
          message={`If ${sentEmail} has an account, a link is on its way. Check your junk folder too.`}
        />
      )}
      <SubmitButton
        form={form}
        label={sentEmail ? 'Send it again' : 'Send reset link'}
        variant="primary"
      />
    </>
  );
}
