import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import SkeletonRows from '../../../components/SkeletonRows';
import { useWorkspace } from '../../../hooks/useSession';
import { useIsOffline } from '../../../hooks/useSyncStatus';
import SignOutButton from '../../syncStatus/components/SignOutButton';
import AccountScreen from './AccountScreen';

export default function AccountLoading() {
  const { sync } = useWorkspace();
  const isOffline = useIsOffline();
  return (
    <AccountScreen title="Setout" subtitle="Getting your jobs ready…">
      {isOffline ? (
        <>
          <Notice
            kind="warning"
            icon="cloud-offline-outline"
            message="Setout needs a connection the first time you sign in on a phone. After that it works with no signal."
          />
          <Button label="Retry" onPress={sync.resync} />
          <SignOutButton />
        </>
      ) : (
        <SkeletonRows rowCount={3} />
      )}
    </AccountScreen>
  );
}
