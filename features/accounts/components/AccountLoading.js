import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import SkeletonRows from '../../../components/SkeletonRows';
import { useWorkspace } from '../../../hooks/useSession';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import SignOutButton from '../../syncStatus/components/SignOutButton';
import AccountScreen from './AccountScreen';

function selectProblem({ isStorageFull, isOffline }) {
  if (isStorageFull) return 'This phone is out of storage. Free up some space, then retry.';
  if (isOffline)
    return 'Setout needs a connection to finish setting up this phone. After that it works with no signal.';
  return null;
}

export default function AccountLoading() {
  const { sync } = useWorkspace();
  const problem = useSyncStatus(selectProblem);
  return (
    <AccountScreen title="Setout" subtitle="Getting your jobs ready…">
      {problem ? (
        <>
          <Notice kind="warning" message={problem} />
          <Button label="Retry" onPress={sync.resync} />
          <SignOutButton />
        </>
      ) : (
        <SkeletonRows rowCount={3} />
      )}
    </AccountScreen>
  );
}
