import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { StyleSheet } from 'react-native';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import VirtualList from '../../../components/VirtualList';
import { PAGE_MARGIN, SPACING } from '../../../constants/layout';
import { useScrollReset } from '../../../hooks/useScrollReset';
import { formatCount } from '../../../utils/text';
import JobRow from './JobRow';
import NoJobs from './NoJobs';
import SortButton from './SortButton';

const getJobId = (job) => job.id;

/** The results of `search`, inside a MapSheet. */
export default function JobList({ search, order, position, onOrderChange, onSelect }) {
  const scrollComponent = useBottomSheetScrollableCreator();
  const { jobs, filter, query } = search;
  const list = useScrollReset(`${filter}:${order}:${query}`);
  return (
    <>
      {jobs.length > 0 && (
        <Row style={styles.header}>
          <Text variant="section" role="heading" aria-live="polite" style={styles.count}>
            {formatCount(jobs.length, 'job')}
          </Text>
          <SortButton order={order} onChange={onOrderChange} />
        </Row>
      )}
      <VirtualList
        // Recycled rows keep their place in the view tree, which would leave focus in the old order.
        key={order}
        ref={list}
        data={jobs}
        keyExtractor={getJobId}
        renderItem={({ item }) => (
          <JobRow job={item} position={position} onPress={() => onSelect(item)} />
        )}
        renderScrollComponent={scrollComponent}
        ListEmptyComponent={<NoJobs search={search} />}
        contentContainerStyle={jobs.length > 0 ? styles.content : undefined}
        keyboardDismissMode="on-drag"
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: PAGE_MARGIN, marginTop: -SPACING.xs, marginBottom: -6, zIndex: 1 },
  count: { flex: 1 },
  // The last row scrolls clear of the New project button.
  content: { paddingBottom: 88 },
});
