import IconButton from '../components/IconButton';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import TabHeader from '../components/TabHeader';
import DirectorySection from '../features/directory/components/DirectorySection';
import CollaboratorsSection from '../features/team/components/CollaboratorsSection';
import CompanyCard from '../features/team/components/CompanyCard';

export default function TeamScreen({ navigation }) {
  const header = (
    <TabHeader title="Team">
      <IconButton
        icon="search-outline"
        label="Search the directory"
        onPress={() => navigation.navigate('Directory')}
      />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <ScrollContent gap="sm">
        <CompanyCard />
        <CollaboratorsSection />
        <DirectorySection />
      </ScrollContent>
    </Screen>
  );
}
