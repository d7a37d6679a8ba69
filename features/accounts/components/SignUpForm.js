import FormPasswordField from '../../../components/forms/FormPasswordField';
import FormTextField from '../../../components/forms/FormTextField';
import SubmitButton from '../../../components/forms/SubmitButton';
import { signUpSchema } from '../../../domain/credentials';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useServices } from '../../../hooks/useServices';

export default function SignUpForm() {
  const { auth } = useServices().backend;
  const form = useSchemaForm({
    schema: signUpSchema,
    defaultValues: { name: '', email: '', password: '' },
    onSubmit: auth.signUp,
  });
  return (
    <>
      <FormTextField
        form={form}
        name="name"
        label="Your name"
        kind="name"
        autoComplete="name"
        nextName="email"
      />
      <FormTextField
        form={form}
        name="email"
        label="Email"
        kind="email"
        autoComplete="email"
        nextName="password"
        hint="Joining a crew? Use the address your invite went to."
      />
      <FormPasswordField
        form={form}
        name="password"
        label="Password"
        isNew
        hint="At least 8 characters."
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Create account" variant="primary" />
    </>
  );
}
