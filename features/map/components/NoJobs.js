import { StyleSheet } from 'react-native';
import EmptyState from '../../../components/EmptyState';
import SkeletonRows from '../../../components/SkeletonRows';
import { PAGE_MARGIN, SPACING } from '../../../constants/layout';
import { STAGES } from '../../../domain/stages';
import { useIsOwner, useStableSelector } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { selectHasMissingProjects } from '../services/jobSelectors';

function describeEmptyList({ search, isOwner, hasMap, hasMissingProjects }) {
  if (!search.hasJobs && hasMissingProjects) {
    return {
      icon: 'cloud-download-outline',
      title: 'Your jobs aren’t on this phone yet',
      message: 'They download as soon as there’s a connection.',
    };
  }
  if (search.hasJobs && search.hasQuery) {
    return {
      icon: 'search-outline',
      tone: 'grey',
      title: 'No jobs match',
      message: 'Check the spelling, or try part of a client’s name or a street.',
    };
  }
  if (search.filter !== 'all') {
    return {
      icon: `${STAGES[search.filter].icon}-outline`,
      tone: 'grey',
      title: 'No jobs at this stage',
      message: 'Choose another stage above.',
    };
  }
  const icon = 'location-outline';
  if (!isOwner) {
    return {
      icon,
      title: search.hasJobs ? 'No active jobs' : 'No jobs for you yet',
      message: 'Jobs appear here when the owner adds you to them.',
    };
  }
  return {
    icon,
    title: search.hasJobs ? 'No active jobs' : 'No projects yet – add your first job site.',
    message: hasMap ? 'Tap +, or press and hold the map to drop a pin.' : 'Tap + to add one.',
  };
}

/** Says why the job list is empty, and what to do next. */
export default function NoJobs({ search }) {
  const isOwner = useIsOwner();
  const hasMap = useServices().device.MapView !== null;
  const hasMissingProjects = useStableSelector(selectHasMissingProjects);
  const isConnecting = useSyncStatus(({ isLive, isOffline }) => !isLive && !isOffline);
  if (!search.hasJobs && isConnecting) return <SkeletonRows rowCount={2} style={styles.skeleton} />;
  const description = describeEmptyList({ search, isOwner, hasMap, hasMissingProjects });
  return <EmptyState {...description} style={styles.empty} />;
}

const styles = StyleSheet.create({
  skeleton: { padding: PAGE_MARGIN },
  empty: {
    alignSelf: 'center',
    maxWidth: 320,
    paddingTop: SPACING.lg,
    paddingHorizontal: PAGE_MARGIN,
  },
});
