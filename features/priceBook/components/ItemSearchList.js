import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import SearchField from '../../../components/forms/SearchField';
import { PAGE_MARGIN, SPACING } from '../../../constants/layout';
import { searchItems } from '../../../domain/priceBook';
import { LINE_KINDS } from '../../../domain/quotes';
import { useRecords } from '../../../hooks/useRecords';
import { useScrollReset } from '../../../hooks/useScrollReset';

function listSections(items) {
  return LINE_KINDS.flatMap(({ id, title }) => {
    const rows = items.filter((item) => item.kind === id);
    return rows.length > 0 ? [{ id, sectionHeader: { title, detail: rows.length } }, ...rows] : [];
  });
}

/** The searchable price book. `emptyAction` is the button of its first-use state. */
export default function ItemSearchList({ renderRow, emptyAction }) {
  const items = useRecords('priceBookItems');
  const [query, setQuery] = useState('');
  const list = useScrollReset(query);
  const listItems = useMemo(() => listSections(searchItems(items, query)), [items, query]);

  if (items.length === 0) {
    return (
      <EmptyState
        icon="pricetags-outline"
        title="Your price book is empty"
        message="Every service and material you quote is remembered here with its price, ready for the next job."
        action={emptyAction}
        style={styles.empty}
      />
    );
  }
  return (
    <>
      <SearchField
        placeholder="Search the price book"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <CardList
        ref={list}
        items={listItems}
        renderRow={renderRow}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            tone="grey"
            title="Nothing matches"
            message="Try fewer words, or check the spelling."
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  empty: { flex: 1, justifyContent: 'center' },
  search: { paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  list: { padding: PAGE_MARGIN, paddingTop: 0 },
});
