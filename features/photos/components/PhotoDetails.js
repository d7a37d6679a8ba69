import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from '../../../components/Row';
import SyncBadge from '../../../components/SyncBadge';
import Text from '../../../components/Text';
import TextButton from '../../../components/TextButton';
import UploadBadge from '../../../components/UploadBadge';
import { PAGE_MARGIN, SPACING } from '../../../constants/layout';
import { useCommand } from '../../../hooks/useCommand';
import { useDeleteWithUndo } from '../../../hooks/useDeleteWithUndo';
import { useFormatters } from '../../../hooks/useFormatters';
import { useProjectAccess } from '../../../hooks/useProjectAccess';
import { useMemberName } from '../../../hooks/useRecords';
import { useWorkspace } from '../../../hooks/useSession';
import { joinCaption } from '../../../utils/text';
import { useBusyCommand } from '../../../hooks/useBusyCommand';
import { usePhotoUploadState } from '../hooks/usePhotoUploadState';
import { retryPhotoUpload, sharePhoto } from '../services/photoCommands';
import CaptionSheet from './CaptionSheet';

const ViewerAction = (props) => <TextButton color="onNavy" {...props} />;

/** The caption, author, upload state and actions under the viewer's photo. */
export default function PhotoDetails({ project, photo }) {
  const { uid } = useWorkspace();
  const { formatDateTime } = useFormatters();
  const canEdit = useProjectAccess(project).canContribute && photo.ownerId === uid;
  const authorName = useMemberName(photo.ownerId);
  const uploadState = usePhotoUploadState(photo);
  const retryUpload = useCommand(retryPhotoUpload);
  const [share] = useBusyCommand(sharePhoto);
  const deleteWithUndo = useDeleteWithUndo();
  const [captionedPhoto, setCaptionedPhoto] = useState(null);

  return (
    <View style={styles.details}>
      <Text variant="row" color={photo.caption ? 'onNavy' : 'onNavyMuted'} numberOfLines={4}>
        {photo.caption || 'No caption'}
      </Text>
      <Row style={styles.byline}>
        <Text variant="caption" color="onNavyMuted" style={styles.author}>
          {joinCaption(authorName, formatDateTime(photo.takenAt))}
        </Text>
        {uploadState === 'uploaded' && <SyncBadge collection="photos" id={photo.id} />}
        <UploadBadge record={{ uploadState }} />
        {uploadState === 'failed' && (
          <TextButton label="Retry" color="onNavyAccent" onPress={() => retryUpload(photo)} />
        )}
      </Row>
      <Row wraps justify="space-between">
        <ViewerAction icon="share-outline" label="Share" onPress={() => share(project, photo)} />
        {canEdit && (
          <ViewerAction
            icon="create-outline"
            label="Caption"
            onPress={() => setCaptionedPhoto(photo)}
          />
        )}
        {canEdit && (
          <ViewerAction
            icon="trash-outline"
            label="Delete"
            onPress={() => deleteWithUndo('photos', photo, photo.caption || 'Photo')}
          />
        )}
      </Row>
      {captionedPhoto && (
        <CaptionSheet photo={captionedPhoto} onClose={() => setCaptionedPhoto(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  byline: { minHeight: 28 },
  author: { flex: 1 },
});
