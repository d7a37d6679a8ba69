import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/Icon';
import MediaImage from '../../../components/MediaImage';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import UploadBadge from '../../../components/UploadBadge';
import { SPACING } from '../../../constants/layout';
import { formatCount } from '../../../utils/text';
import { usePins } from '../hooks/usePins';
import PinMarker from './PinMarker';

const MAX_IMAGE_HEIGHT = 180;
const MARKER_SIZE = 26;

export default function FloorplanRow({ floorplan, onPress }) {
  const { name, storageKey, uploadState, width, height } = floorplan;
  const pins = usePins(floorplan);
  const aspectRatio = width / height;
  const pinText = formatCount(pins.length, 'pin');
  return (
    <Touchable aria-label={`${name}, ${pinText}`} style={styles.row} onPress={onPress}>
      <View style={[styles.preview, { aspectRatio, maxWidth: MAX_IMAGE_HEIGHT * aspectRatio }]}>
        <MediaImage
          storageKey={storageKey}
          uploadState={uploadState}
          style={StyleSheet.absoluteFill}
        />
        {pins.map(({ id, number, x, y }) => (
          <View key={id} style={[styles.marker, { left: `${x * 100}%`, top: `${y * 100}%` }]}>
            <PinMarker number={number} size={MARKER_SIZE} />
          </View>
        ))}
      </View>
      <Row>
        <Text variant="row" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <UploadBadge record={floorplan} />
        <Text variant="caption">{pinText}</Text>
        <Icon name="chevron-forward" size={18} color="icon" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: 14, paddingVertical: SPACING.md },
  preview: { width: '100%', alignSelf: 'center' },
  marker: { position: 'absolute', marginLeft: -MARKER_SIZE / 2, marginTop: -MARKER_SIZE / 2 },
  name: { flex: 1 },
});
