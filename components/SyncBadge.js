import { useSyncState } from '../hooks/useRecords';
import { useIsOffline } from '../hooks/useSyncStatus';
import Badge from './Badge';

/** Marks a record that the server refused, or that is waiting for a connection. */
export default function SyncBadge({ collection, id }) {
  const syncState = useSyncState(collection, id);
  const isOffline = useIsOffline();
  if (syncState === 'failed') return <Badge label="Not synced" tone="red" />;
  return syncState === 'pending' && isOffline ? <Badge label="Pending" /> : null;
}
