import { useNavigation } from '@react-navigation/native';
import Notice from '../../../components/Notice';
import { useUnsyncedCounts } from '../../../hooks/useSyncStatus';
import { describeFailedCount } from '../../../services/sync/unsyncedItems';

/** Leads to Sync status from a screen with no banner, such as the one after leaving a company. */
export default function UnsyncedNotice() {
  const navigation = useNavigation();
  const { failedCount } = useUnsyncedCounts();
  if (failedCount === 0) return null;
  return (
    <Notice
      kind="warning"
      message={`${describeFailedCount(failedCount)}. Your work is still on this phone.`}
      action={{ label: 'Review', onPress: () => navigation.navigate('SyncStatus') }}
    />
  );
}
