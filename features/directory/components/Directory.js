import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import SearchField from '../../../components/forms/SearchField';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { PAGE_MARGIN, SPACING } from '../../../constants/layout';
import { useStableSelector } from '../../../hooks/useRecords';
import { filterContacts, selectContacts } from '../services/contactSelectors';
import ContactKindFilter from './ContactKindFilter';
import ContactRow from './ContactRow';
import NewContactSheet from './NewContactSheet';
import NoClientsState from './NoClientsState';

const renderContact = (contact) => <ContactRow contact={contact} />;

export default function Directory({ initialKind }) {
  const contacts = useStableSelector(selectContacts);
  const [kind, setKind] = useState(initialKind);
  const [query, setQuery] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const startAdding = () => setIsAdding(true);

  const header = (
    <>
      <ScreenHeader title="Directory">
        <IconButton icon="add" label="Add a contact" size={26} onPress={startAdding} />
      </ScreenHeader>
      <View style={styles.filters}>
        <SearchField
          placeholder="Search name, phone or email"
          value={query}
          onChangeText={setQuery}
        />
        <ContactKindFilter value={kind} onChange={setKind} />
      </View>
    </>
  );
  const emptyState = query.trim() ? (
    <EmptyState
      icon="search-outline"
      tone="grey"
      title="Nobody found"
      message="Check the spelling, or try part of a phone number."
    />
  ) : (
    <NoClientsState onAdd={startAdding} />
  );
  return (
    <Screen header={header}>
      <CardList
        items={filterContacts(contacts, { kind, query })}
        renderRow={renderContact}
        keyboardDismissMode="on-drag"
        ListEmptyComponent={emptyState}
      />
      {isAdding && <NewContactSheet filterKind={kind} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.xs, paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.xs },
});
