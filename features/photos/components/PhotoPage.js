import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import TextButton from '../../../components/TextButton';
import ZoomableView from '../../../components/ZoomableView';
import { COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/layout';
import { useMediaUri } from '../../../hooks/useMedia';
import { useStoredImage } from '../hooks/useStoredImage';

/** One zoomable photo. Its thumbnail shows until the full image is on the phone. */
export default function PhotoPage({ photo, onScrollLockChange }) {
  const image = useStoredImage(photo, 'photo');
  const thumbnail = useMediaUri(photo.thumbnailKey, photo.uploadState);
  const uri = image.uri ?? thumbnail.uri;
  // Without the image's size, a zoomed photo could be panned wholly off the screen.
  const [imageSize, setImageSize] = useState(null);

  if (uri) {
    return (
      <ZoomableView contentSize={imageSize} onScrollLockChange={onScrollLockChange}>
        <Image
          source={{ uri }}
          accessibilityLabel={photo.caption || 'Site photo'}
          contentFit="contain"
          // A bitmap scaled down to the screen would blur when zoomed.
          allowDownscaling={false}
          style={styles.image}
          onLoad={({ source: { width, height } }) => setImageSize({ width, height })}
        />
      </ZoomableView>
    );
  }
  return (
    <View style={styles.placeholder}>
      {image.problem ? (
        <>
          <Icon name="cloud-offline-outline" size={32} color="onNavyMuted" />
          <Text color="onNavyMuted" align="center">
            {image.problem.message}
          </Text>
          {image.problem.action && <TextButton color="onNavyAccent" {...image.problem.action} />}
        </>
      ) : (
        <ActivityIndicator aria-label="Loading photo" color={COLORS.onNavy} />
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
