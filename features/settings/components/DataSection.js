import { useNavigation } from '@react-navigation/native';
import Card from '../../../components/Card';
import LinkRow from '../../../components/LinkRow';
import Section from '../../../components/Section';
import { useIsOwner } from '../../../hooks/useRecords';
import { useSyncStatus, useUnsyncedCounts } from '../../../hooks/useSyncStatus';
import { describeFailedCount } from '../../../services/sync/unsyncedItems';
import { formatCount } from '../../../utils/text';
import ExportRow from './ExportRow';

function describeSync({ isOffline, isLive, waitingCount, failedCount }) {
  if (failedCount > 0) return describeFailedCount(failedCount);
  if (waitingCount > 0) return `${formatCount(waitingCount, 'change')} waiting`;
  if (isOffline) return 'Offline, with nothing waiting';
  return isLive ? 'Everything is synced' : 'Syncing…';
}

export default function DataSection() {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const status = useSyncStatus(({ isOffline, isLive }) => ({ isOffline, isLive }));
  const counts = useUnsyncedCounts();
  return (
    <Section title="Your data">
      <Card>
        <LinkRow
          icon="sync-outline"
          title="Sync status"
          subtitle={describeSync({ ...status, ...counts })}
          subtitleColor={counts.failedCount > 0 ? 'danger' : 'muted'}
          onPress={() => navigation.navigate('SyncStatus')}
        />
        {isOwner && (
          <LinkRow
            icon="trash-outline"
            title="Recently deleted"
            subtitle="Projects are kept for 30 days"
            onPress={() => navigation.navigate('RecentlyDeleted')}
          />
        )}
        <ExportRow />
      </Card>
    </Section>
  );
}
