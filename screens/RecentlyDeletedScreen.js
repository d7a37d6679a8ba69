import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import DeletedProjectList from '../features/lifecycle/components/DeletedProjectList';

export default function RecentlyDeletedScreen() {
  return (
    <Screen header={<ScreenHeader title="Recently deleted" />}>
      <DeletedProjectList />
    </Screen>
  );
}
