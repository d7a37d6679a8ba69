import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../../components/Button';
import Sheet from '../../../components/sheets/Sheet';
import Text from '../../../components/Text';
import { useCommand } from '../../../hooks/useCommand';
import { useSession } from '../../../hooks/useSession';
import { useUnsyncedCounts } from '../../../hooks/useSyncStatus';
import { formatCount } from '../../../utils/text';

export default function SignOutButton() {
  const navigation = useNavigation();
  const session = useSession();
  const signOut = useCommand(() => session.signOut());
  const { waitingCount, failedCount } = useUnsyncedCounts();
  const unsyncedCount = waitingCount + failedCount;
  // The count when the warning opened, so that its text does not change while it is read.
  const [warnedCount, setWarnedCount] = useState(0);
  const closeWarning = () => setWarnedCount(0);

  return (
    <>
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="secondary"
        onPress={() => (unsyncedCount > 0 ? setWarnedCount(unsyncedCount) : signOut())}
      />
      {warnedCount > 0 && (
        <Sheet
          title={`${formatCount(warnedCount, 'change hasn’t', 'changes haven’t')} synced`}
          icon="cloud-offline-outline"
          tone="yellow"
          onClose={closeWarning}
        >
          <Text color="secondary">
            Unsynced work stays on this phone, and syncs the next time you sign in here. Until then
            nobody else can see it, and deleting the app would lose it.
          </Text>
          <Button
            label="See what’s waiting"
            onPress={() => {
              closeWarning();
              navigation.navigate('SyncStatus');
            }}
          />
          <Button label="Sign out anyway" variant="danger" onPress={() => signOut()} />
        </Sheet>
      )}
    </>
  );
}
