import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import BlockedUserList from '../features/community/components/BlockedUserList';

export default function BlockedUsersScreen() {
  return (
    <Screen header={<ScreenHeader title="Blocked users" />}>
      <BlockedUserList />
    </Screen>
  );
}
