import { ActivityIndicator } from 'react-native';
import IconButton from '../../../components/IconButton';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import SyncBadge from '../../../components/SyncBadge';
import { COLORS } from '../../../constants/colors';
import { useCommand } from '../../../hooks/useCommand';
import { useFormatters } from '../../../hooks/useFormatters';
import { useUploadState } from '../../../hooks/useMedia';
import { toDateString } from '../../../utils/dates';
import { joinCaption } from '../../../utils/text';
import { retryFileUpload } from '../services/fileCommands';
import { formatFileSize, getFileType } from '../services/fileTypes';

const UPLOAD_CAPTIONS = { pending: 'Upload pending', failed: 'Upload failed' };
const CAPTION_COLORS = { pending: 'warning', failed: 'danger', uploaded: 'muted' };

export default function FileRow({ file, isOpening, onOpen, onShowOptions }) {
  const formatters = useFormatters();
  const uploadState = useUploadState(file);
  const retryUpload = useCommand(retryFileUpload);
  const { label, icon, tone } = getFileType(file.name);
  const hasFailed = uploadState === 'failed';
  const detail =
    UPLOAD_CAPTIONS[uploadState] ?? formatters.formatRelativeDate(toDateString(file.createdAt));
  return (
    <ListRow
      title={file.name}
      subtitle={joinCaption(label, formatFileSize(file.size, formatters), detail)}
      subtitleColor={CAPTION_COLORS[uploadState]}
      subtitleLineCount={0}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        isOpening ? (
          <ActivityIndicator aria-label="Opening" color={COLORS.accent} />
        ) : (
          uploadState === 'uploaded' && <SyncBadge collection="files" id={file.id} />
        )
      }
      trailingControl={
        (hasFailed || onShowOptions) && (
          <>
            {hasFailed && (
              <IconButton
                icon="refresh"
                label="Retry"
                color="accent"
                onPress={() => retryUpload(file)}
              />
            )}
            {onShowOptions && (
              <IconButton
                icon="ellipsis-horizontal"
                label={`Options for ${file.name}`}
                color="secondary"
                onPress={() => onShowOptions(file)}
              />
            )}
          </>
        )
      }
      onPress={() => onOpen(file)}
    />
  );
}
