import AccountLink from '../features/accounts/components/AccountLink';
import AccountScreen from '../features/accounts/components/AccountScreen';
import SignUpForm from '../features/accounts/components/SignUpForm';

export default function SignUpScreen({ navigation }) {
  return (
    <AccountScreen title="Create an account" subtitle="Free for up to three projects at a time.">
      <SignUpForm />
      <AccountLink prompt="Have an account?" label="Sign in instead" onPress={navigation.goBack} />
    </AccountScreen>
  );
}
