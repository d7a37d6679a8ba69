import { Image } from 'expo-image';
import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import ZoomableView from '../../../components/ZoomableView';
import { COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/layout';
import { useMediaUri } from '../../../hooks/useMedia';

/** One zoomable photo. Its thumbnail shows until the full image is on the phone. */
export default function PhotoPage({ photo, onZoomChange }) {
  const image = useMediaUri(photo.storageKey, photo.uploadState);
  const thumbnail = useMediaUri(photo.thumbnailKey, photo.uploadState);
  const uri = image.uri ?? thumbnail.uri;

  // A page loses its zoom when it unmounts, so it must not keep the pager locked.
  useEffect(() => () => onZoomChange(photo.id, false), [onZoomChange, photo.id]);

  if (uri) {
    return (
      <ZoomableView onZoomChange={(isZoomed) => onZoomChange(photo.id, isZoomed)}>
        <Image
          source={{ uri }}
          accessibilityLabel={photo.caption || 'Site photo'}
          contentFit="contain"
          // A bitmap scaled down to the screen would blur when zoomed.
          allowDownscaling={false}
          style={styles.image}
        />
      </ZoomableView>
    );
  }
  return (
    <View style={styles.placeholder}>
      {image.isLoading ? (
        <ActivityIndicator aria-label="Loading photo" color={COLORS.onNavy} />
      ) : (
        <>
          <Icon name="cloud-offline-outline" size={32} color="onNavyMuted" />
          <Text color="onNavyMuted" align="center">
            {photo.uploadState === 'uploaded'
              ? 'This photo downloads when you have signal.'
              : 'This photo hasn’t been uploaded yet.'}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
});
