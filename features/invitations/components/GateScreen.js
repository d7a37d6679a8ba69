import { useNavigation } from '@react-navigation/native';
import Notice from '../../../components/Notice';
import { useUnsyncedCounts } from '../../../hooks/useSyncStatus';
import { formatCount } from '../../../utils/text';
import AccountScreen from '../../accounts/components/AccountScreen';
import SignOutButton from '../../syncStatus/components/SignOutButton';

function UnsentWorkNotice() {
  const navigation = useNavigation();
  const { waitingCount, failedCount } = useUnsyncedCounts();
  if (waitingCount + failedCount === 0) return null;
  return (
    <Notice
      kind="warning"
      message={`${formatCount(waitingCount + failedCount, 'change')} on this phone couldn’t be sent to your last company.`}
      action={{ label: 'Review unsent work', onPress: () => navigation.navigate('SyncStatus') }}
    />
  );
}

/** The frame of each step that a user without a company sees before Company setup. */
export default function GateScreen({ title, subtitle, children }) {
  return (
    <AccountScreen title={title} subtitle={subtitle}>
      <UnsentWorkNotice />
      {children}
      <SignOutButton />
    </AccountScreen>
  );
}
