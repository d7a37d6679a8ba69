import { StyleSheet, View } from 'react-native';
import MediaImage from '../../../components/MediaImage';
import ZoomableView from '../../../components/ZoomableView';
import { COLORS } from '../../../constants/colors';
import CanvasPin from './CanvasPin';

const isOnImage = ({ x, y }) => x >= 0 && x <= 1 && y >= 0 && y <= 1;

/** With `onPlace(position)`, a tap on the image chooses a position and the pins ignore touches. */
export default function FloorplanCanvas({
  floorplan,
  pins,
  selectedPinId,
  onOpenPin,
  onMovePin,
  onPlace,
}) {
  const { name, storageKey, uploadState, width, height } = floorplan;
  const handleTap = (position) => isOnImage(position) && onPlace(position);
  return (
    <ZoomableView
      contentSize={{ width, height }}
      style={styles.canvas}
      onTap={onPlace && handleTap}
    >
      {({ size, transform }) => (
        <>
          <MediaImage
            storageKey={storageKey}
            uploadState={uploadState}
            label={name}
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
          <View style={[StyleSheet.absoluteFill, onPlace && styles.passive]}>
            {pins.map((pin) => (
              <CanvasPin
                key={pin.id}
                pin={pin}
                size={size}
                transform={transform}
                isSelected={pin.id === selectedPinId}
                onPress={() => onOpenPin(pin)}
                onMove={onMovePin}
              />
            ))}
          </View>
        </>
      )}
    </ZoomableView>
  );
}

const styles = StyleSheet.create({
  canvas: { backgroundColor: COLORS.border },
  passive: { pointerEvents: 'none' },
});
