import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { useMediaUri } from '../hooks/useMedia';
import Icon from './Icon';

/** The image stored under `storageKey`, or an icon while it is not on this phone. */
export default function MediaImage({
  storageKey,
  uploadState,
  label = '',
  contentFit = 'cover',
  allowDownscaling = true,
  style,
}) {
  const { uri, isLoading } = useMediaUri(storageKey, uploadState);
  return (
    <View style={[styles.frame, !uri && styles.placeholder, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={storageKey}
          accessibilityLabel={label}
          contentFit={contentFit}
          allowDownscaling={allowDownscaling}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={isLoading ? 'image-outline' : 'cloud-offline-outline'} size={22} color="icon" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  placeholder: { backgroundColor: COLORS.divider },
});
