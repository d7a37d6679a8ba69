import { useUploadState } from '../hooks/useMedia';
import Badge from './Badge';

/** The upload state of a record with `storageKey` and `uploadState`. Nothing once uploaded. */
export default function UploadBadge({ record, style }) {
  const uploadState = useUploadState(record);
  if (uploadState === 'uploaded') return null;
  return uploadState === 'failed' ? (
    <Badge label="Failed" tone="red" style={style} />
  ) : (
    <Badge label="Pending" style={style} />
  );
}
