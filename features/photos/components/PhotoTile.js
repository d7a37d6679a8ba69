import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/Icon';
import MediaImage from '../../../components/MediaImage';
import Touchable from '../../../components/Touchable';
import UploadBadge from '../../../components/UploadBadge';
import { COLORS } from '../../../constants/colors';
import { RADII, SPACING } from '../../../constants/layout';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePhotoUploadState } from '../hooks/usePhotoUploadState';

const UPLOAD_LABELS = { pending: ', upload pending', failed: ', upload failed', uploaded: '' };

/** A square thumbnail that shares its row's width. With `isSelected` it is a checkbox. */
function PhotoTile({ photo, isSelected, onPress }) {
  const { formatDateTime } = useFormatters();
  const uploadState = usePhotoUploadState(photo);
  const isSelectable = isSelected !== undefined;
  const name = photo.caption || formatDateTime(photo.takenAt);
  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-label={`Photo: ${name}${UPLOAD_LABELS[uploadState]}`}
      aria-checked={isSelected}
      style={styles.tile}
      onPress={() => onPress(photo)}
    >
      <MediaImage
        storageKey={photo.thumbnailKey}
        uploadState={photo.uploadState}
        style={styles.image}
      />
      <UploadBadge record={{ uploadState }} style={styles.badge} />
      {isSelectable && (
        <View style={[styles.tick, isSelected && styles.selectedTick]}>
          {isSelected && <Icon name="checkmark" size={16} color="onNavy" />}
        </View>
      )}
    </Touchable>
  );
}

export default memo(PhotoTile);

const styles = StyleSheet.create({
  tile: { flex: 1, aspectRatio: 1, alignItems: 'center', justifyContent: 'flex-end' },
  image: { position: 'absolute', width: '100%', height: '100%', borderRadius: RADII.tile },
  badge: { marginBottom: SPACING.xs, paddingHorizontal: 6 },
  tick: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: COLORS.card,
    borderRadius: RADII.round,
    backgroundColor: COLORS.scrim,
  },
  selectedTick: { backgroundColor: COLORS.accent },
});
