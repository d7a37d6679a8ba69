import { StyleSheet } from 'react-native';
import { PAGE_MARGIN } from '../constants/layout';
import CardSlice from './CardSlice';
import SectionHeader from './SectionHeader';
import VirtualList from './VirtualList';

const isHeader = (item) => item?.sectionHeader !== undefined;
const getItemType = (item) => (isHeader(item) ? 'header' : 'row');
const getItemKey = (item) => item.id;

/**
 * A virtualized card of `renderRow(item)`. Items need an `id`. An item with `sectionHeader` (the
 * props of SectionHeader) starts a new card. Other props go to FlashList.
 */
export default function CardList({ items, renderRow, ...props }) {
  const isEdge = (index) => index < 0 || index >= items.length || isHeader(items[index]);
  const renderItem = ({ item, index }) =>
    isHeader(item) ? (
      <SectionHeader {...item.sectionHeader} />
    ) : (
      <CardSlice isFirst={isEdge(index - 1)} isLast={isEdge(index + 1)}>
        {renderRow(item)}
      </CardSlice>
    );
  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      contentContainerStyle={styles.content}

      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: PAGE_MARGIN } });
