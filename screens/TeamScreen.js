import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import TabHeader from '../components/TabHeader';
import CompanyCard from '../features/team/components/CompanyCard';

export default function TeamScreen() {
  return (
    <Screen header={<TabHeader title="Team" />}>
      <ScrollContent gap="sm">
        <CompanyCard />
      </ScrollContent>
    </Screen>
  );
}
