import AccountLink from '../features/accounts/components/AccountLink';
import AccountScreen from '../features/accounts/components/AccountScreen';
import PasswordResetForm from '../features/accounts/components/PasswordResetForm';

export default function ForgotPasswordScreen({ route, navigation }) {
  return (
    <AccountScreen title="Reset password" subtitle="We’ll email you a link to choose a new one.">
      <PasswordResetForm initialEmail={route.params.email} />
      <AccountLink prompt="Remembered it?" label="Back to sign in" onPress={navigation.goBack} />
    </AccountScreen>
  );
}
