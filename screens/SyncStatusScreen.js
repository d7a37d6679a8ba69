import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import UnsyncedList from '../features/syncStatus/components/UnsyncedList';

export default function SyncStatusScreen() {
  return (
    <Screen header={<ScreenHeader title="Sync status" />} showsSyncBanner={false}>
      <UnsyncedList />
    </Screen>
  );
}
