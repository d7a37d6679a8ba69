import { StyleSheet, View } from 'react-native';
import FormPasswordField from '../../../components/forms/FormPasswordField';
import FormTextField from '../../../components/forms/FormTextField';
import SubmitButton from '../../../components/forms/SubmitButton';
import TextButton from '../../../components/TextButton';
import { SPACING } from '../../../constants/layout';
import { signInSchema } from '../../../domain/credentials';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useServices } from '../../../hooks/useServices';

export default function SignInForm({ onForgotPassword }) {
  const { auth } = useServices().backend;
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: auth.signIn,
  });
  return (
    <>
      <FormTextField
        form={form}
        name="email"
        label="Email"
        kind="email"
        autoComplete="email"
        nextName="password"
      />
      <View>
        <FormPasswordField
          form={form}
          name="password"
          label="Password"
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
        <TextButton
          label="Forgot password?"
          style={styles.forgotLink}
          onPress={() => onForgotPassword(form.getValues('email'))}
        />
      </View>
      <SubmitButton form={form} label="Sign in" variant="primary" />
    </>
  );
}

const styles = StyleSheet.create({
  forgotLink: { alignSelf: 'flex-end', marginBottom: -SPACING.sm },
});
