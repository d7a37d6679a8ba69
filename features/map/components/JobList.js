import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { PAGE_MARGIN, SPACING } from '../../../constants/layout';
import { formatCount } from '../../../utils/text';
import { sortJobs } from '../services/jobSearch';
import JobRow from './JobRow';
import NoJobs from './NoJobs';
import SortButton from './SortButton';

const getJobId = (job) => job.id;
// FlashList's default would keep the previous first row in view after a new sort.
const VISIBLE_CONTENT_POSITION = { disabled: true };

/** The results of `search`, inside a MapSheet. */
export default function JobList({ search, order, position, onOrderChange, onSelect }) {
  const scrollComponent = useBottomSheetScrollableCreator();
  const jobs = useMemo(
    () => sortJobs(search.jobs, order, position),
    [search.jobs, order, position],
  );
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
      <FlashList
        // A new key returns to the top. FlashList 2.0.2 also throws if a list shrinks mid-layout.
        key={`${search.filter}:${order}:${search.query}`}
        data={jobs}
        keyExtractor={getJobId}
        renderItem={({ item }) => (
          <JobRow job={item} position={position} onPress={() => onSelect(item)} />
        )}
        renderScrollComponent={scrollComponent}
        ListEmptyComponent={<NoJobs search={search} />}
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        contentContainerStyle={jobs.length > 0 ? styles.content : undefined}
        keyboardShouldPersistTaps="handled"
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
