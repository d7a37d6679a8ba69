import Notice from '../components/Notice';
import AccountLink from '../features/accounts/components/AccountLink';
import AccountScreen from '../features/accounts/components/AccountScreen';
import PlatformSignInButtons from '../features/accounts/components/PlatformSignInButtons';
import SignInForm from '../features/accounts/components/SignInForm';
import { useSessionState } from '../hooks/useSession';

export default function SignInScreen({ navigation }) {
  const { hasExpired } = useSessionState();
  return (
    <AccountScreen title="Setout" subtitle="Every job, from quote to handover.">
      {hasExpired && (
        <Notice message="You were signed out. Your work is safe on this phone and will sync when you sign in again." />
      )}
      <SignInForm onForgotPassword={(email) => navigation.navigate('ForgotPassword', { email })} />
      <PlatformSignInButtons />
      <AccountLink
        prompt="New here?"
        label="Create an account"
        onPress={() => navigation.navigate('SignUp')}
      />
    </AccountScreen>
  );
}
