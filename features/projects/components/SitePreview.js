import { useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import { COLORS } from '../../../constants/colors';
import { formatCoordinate } from '../../../domain/geography';
import { createRegion, LNG_SPANS } from '../../../domain/mapRegions';
import { useServices } from '../../../hooks/useServices';

// Moves the pin's tip down, so that its head is centered.
const MAP_TOP_INSET = 48;

function PinMap({ coordinate: { lat, lng }, onPress }) {
  const { MapView } = useServices().device;
  const region = useMemo(() => createRegion({ lat, lng }, LNG_SPANS.street), [lat, lng]);
  const markers = [{ id: 'site', lat, lng, icon: 'site', label: 'Job site' }];
  return (
    // Screen readers use the row below, which does the same.
    <Pressable aria-hidden tabIndex={-1} onPress={onPress}>
      <View style={styles.map}>
        <MapView targetRegion={region} markers={markers} topInset={MAP_TOP_INSET} />
      </View>
    </Pressable>
  );
}

/** Where the pin is. Pressing it calls `onAdjust`. */
export default function SitePreview({ coordinate, onAdjust }) {
  const hasMap = useServices().device.MapView !== null;
  return (
    <Card>
      {hasMap && <PinMap coordinate={coordinate} onPress={onAdjust} />}
      <ListRow
        aria-label="Adjust pin"
        title="Adjust pin"
        subtitle={formatCoordinate(coordinate)}
        leading={!hasMap && <IconTile icon="location" tone="blue" />}
        hasChevron
        onPress={onAdjust}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 124, backgroundColor: COLORS.divider, pointerEvents: 'none' },
});
