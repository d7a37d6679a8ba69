import { useNavigation } from '@react-navigation/native';
import Card from '../../../components/Card';
import LinkRow from '../../../components/LinkRow';
import Section from '../../../components/Section';
import { useIsOwner } from '../../../hooks/useRecords';
import { useIsOffline, useUnsyncedCounts } from '../../../hooks/useSyncStatus';
import { describeFailedCount } from '../../../services/sync/unsyncedItems';
import { formatCount } from '../../../utils/text';
import ExportRow from './ExportRow';

function describeSync({ isOffline, waitingCount, failedCount }) {
  if (failedCount > 0) return describeFailedCount(failedCount);
  if (waitingCount > 0) return `${formatCount(waitingCount, 'change')} waiting`;
  return isOffline ? 'Offline, with nothing waiting' : 'Everything is synced';
}

export default function DataSection() {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const isOffline = useIsOffline();
  const counts = useUnsyncedCounts();
  return (
    <Section title="Your data">
      <Card>
        <LinkRow
          icon="sync-outline"
          title="Sync status"
          subtitle={describeSync({ isOffline, ...counts })}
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
