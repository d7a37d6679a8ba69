import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import Section from '../../../components/Section';
import TextButton from '../../../components/TextButton';
import { SPACING } from '../../../constants/layout';
import { useStableSelector } from '../../../hooks/useRecords';
import { filterContacts, selectContacts } from '../services/contactSelectors';
import ContactKindFilter from './ContactKindFilter';
import ContactRow from './ContactRow';
import NewContactSheet from './NewContactSheet';
import NoClientsState from './NoClientsState';

const PREVIEW_ROW_COUNT = 5;

export default function DirectorySection() {
  const navigation = useNavigation();
  const contacts = useStableSelector(selectContacts);
  const [kind, setKind] = useState('all');
  const [isAdding, setIsAdding] = useState(false);
  const matches = filterContacts(contacts, { kind });
  const startAdding = () => setIsAdding(true);
  return (
    <Section
      title="Directory"
      detail={contacts.length}
      action={{ label: 'Add', accessibilityLabel: 'Add a contact', onPress: startAdding }}
    >
      <ContactKindFilter value={kind} onChange={setKind} />
      <Card style={styles.card}>
        {matches.length === 0 && <NoClientsState onAdd={startAdding} />}
        {matches.slice(0, PREVIEW_ROW_COUNT).map((contact) => (
          <ContactRow key={contact.id} contact={contact} />
        ))}
        {matches.length > PREVIEW_ROW_COUNT && (
          <TextButton
            label={`Search all ${matches.length}`}
            icon="search-outline"
            onPress={() => navigation.navigate('Directory', { kind })}
          />
        )}
      </Card>
      {isAdding && <NewContactSheet filterKind={kind} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACING.xs } });
