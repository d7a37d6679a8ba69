import { useIsOffline } from '../hooks/useSyncStatus';
import Notice from './Notice';

/** Says, while offline, that an action needs the server. */
export default function OfflineNotice({ message }) {
  if (!useIsOffline()) return null;
  return <Notice kind="warning" icon="cloud-offline-outline" message={message} />;
}
