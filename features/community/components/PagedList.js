import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import VirtualList from '../../../components/VirtualList';
import { PAGE_MARGIN, SPACING } from '../../../constants/layout';
import ListPlaceholder from './ListPlaceholder';
import OutdatedListNotice from './OutdatedListNotice';

const getItemKey = (item) => item.id;

/** One card per item of a `useCachedList` list, with its states. Other props go to FlashList. */
export default function PagedList({ list, renderCard, header, noun, emptyState, ...props }) {
  const footer = list.canLoadMore ? (
    <View style={styles.footer}>
      {list.hasLoadMoreFailed && <Notice kind="error" message="Couldn’t load more. Try again." />}
      <Button
        label="Show more"
        variant="secondary"
        isBusy={list.isLoadingMore}
        onPress={list.loadMore}
      />
    </View>
  ) : null;
  return (
    <VirtualList
      data={list.items}
      keyExtractor={getItemKey}
      renderItem={({ item }) => <View style={styles.item}>{renderCard(item)}</View>}
      ListHeaderComponent={
        <>
          {header}
          <OutdatedListNotice list={list} />
        </>
      }
      ListEmptyComponent={<ListPlaceholder list={list} noun={noun} emptyState={emptyState} />}
      ListFooterComponent={footer}
      onEndReached={list.loadMore}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: PAGE_MARGIN },
  item: { paddingBottom: SPACING.md },
  footer: { gap: SPACING.sm },
});
