import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useStableSelector } from '../../../hooks/useRecords';
import { useUnsyncedCounts } from '../../../hooks/useSyncStatus';
import { useToast } from '../../../hooks/useToast';
import { describeFailedCount } from '../../../services/sync/unsyncedItems';

const RECOVERY_MESSAGE =
  'Some saved projects couldn’t be read on this phone. Setout downloads them again when it’s online.';

/** Shows a toast when a change is refused, and when the cache has to be fetched again. */
export default function SyncAlerts() {
  const navigation = useNavigation();
  const showToast = useToast();
  const { failedCount } = useUnsyncedCounts();
  const recoveryCount = useStableSelector((state) => state.recoveryCount);
  // The banner already shows failures from before this launch.
  const previousFailedCount = useRef(failedCount);

  useEffect(() => {
    // On Sync status the toast would only cover the failure that it announces.
    const isOnSyncStatus = navigation.getState().routes.at(-1).name === 'SyncStatus';
    if (failedCount > previousFailedCount.current && !isOnSyncStatus) {
      const action = { label: 'Review', onPress: () => navigation.navigate('SyncStatus') };
      showToast({ message: describeFailedCount(failedCount), isError: true, action });
    }
    previousFailedCount.current = failedCount;
  }, [failedCount, navigation, showToast]);

  useEffect(() => {
    if (recoveryCount > 0) showToast({ message: RECOVERY_MESSAGE, isError: true });
  }, [recoveryCount, showToast]);

  return null;
}
