import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ScrollContent from '../components/ScrollContent';
import { selectContact } from '../features/directory/services/contactSelectors';
import ContactDetails from '../features/team/components/ContactDetails';
import { useStableSelector } from '../hooks/useRecords';

export default function ContactScreen({ navigation, route }) {
  const contact = useStableSelector((state) => selectContact(state, route.params.contactId));
  if (contact) return <ContactDetails contact={contact} />;
  return (
    <Screen header={<ScreenHeader title="Contact" />}>
      <ScrollContent>
        <EmptyState
          icon="person-remove-outline"
          tone="grey"
          title="No longer in your directory"
          message="They were removed, or left the company."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </ScrollContent>
    </Screen>
  );
}
