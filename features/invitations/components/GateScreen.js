import AccountScreen from '../../accounts/components/AccountScreen';
import DeleteAccountButton from '../../settings/components/DeleteAccountButton';
import SignOutButton from '../../syncStatus/components/SignOutButton';
import UnsyncedNotice from '../../syncStatus/components/UnsyncedNotice';

/** The frame of each step that a user without a company sees before Company setup. */
export default function GateScreen({ title, subtitle, offersDeletion = true, children }) {
  return (
    <AccountScreen title={title} subtitle={subtitle}>
      <UnsyncedNotice />
      {children}
      <SignOutButton />
      {offersDeletion && <DeleteAccountButton />}
    </AccountScreen>
  );
}
