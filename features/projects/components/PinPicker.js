import { useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Footer from '../../../components/Footer';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import Text from '../../../components/Text';
import { PAGE_MARGIN } from '../../../constants/layout';
import { formatCoordinate } from '../../../domain/geography';
import { createRegion, LNG_SPANS } from '../../../domain/mapRegions';
import { useServices } from '../../../hooks/useServices';
import { MARKER_ICONS } from '../../../services/device/markerIcons';
import LocateButton from '../../map/components/LocateButton';
import { useInitialRegion } from '../../map/hooks/useInitialRegion';
import { useMapCamera } from '../../map/hooks/useMapCamera';
import { useUserPosition } from '../../map/hooks/useUserPosition';

const PIN = MARKER_ICONS.site;
const ASPECT_RATIO = 0.7;
const ZOOM_STEP = 4;

/** The pin stays in the center while the map moves under it, so a finger never hides the spot. */
export default function PinPicker({ coordinate, onSelect }) {
  const { MapView } = useServices().device;
  const userPosition = useUserPosition();
  const initialRegion = useInitialRegion(userPosition.position, ASPECT_RATIO);
  const pinRegion = useMemo(
    () => coordinate && createRegion(coordinate, LNG_SPANS.street),
    [coordinate],
  );
  const camera = useMapCamera(pinRegion ?? initialRegion);
  const { lat, lng, lngSpan } = camera.visibleRegion;

  // Each tap on a wide view also zooms in, until the streets are readable.
  function moveToTap(point) {
    const zoomedLngSpan = Math.max(LNG_SPANS.street, lngSpan / ZOOM_STEP);
    camera.moveTo(createRegion(point, Math.min(lngSpan, zoomedLngSpan)));
  }

  return (
    <Screen header={<ScreenHeader title={coordinate ? 'Adjust pin' : 'Drop a pin'} />}>
      <View style={styles.map} onTouchStart={camera.hold}>
        <MapView
          targetRegion={camera.targetRegion}
          showsUserLocation={userPosition.position !== null}
          onRegionChange={camera.reportRegion}
          onPress={moveToTap}
          onLongPress={moveToTap}
        />
        <View aria-hidden style={styles.pin}>
          <Image source={PIN.source} style={styles.pinImage} />
        </View>
        <View style={styles.locateButton}>
          <LocateButton
            userPosition={userPosition}
            onLocate={(position) => camera.moveTo(createRegion(position, LNG_SPANS.street))}
          />
        </View>
      </View>
      <Footer>
        <View>
          <Text variant="row">Move the map until the pin is on the site.</Text>
          <Text variant="caption" isTabular>
            {formatCoordinate({ lat, lng })}
          </Text>
        </View>
        <Button label="Use this spot" onPress={() => onSelect({ lat, lng })} />
      </Footer>
      {userPosition.permissionSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  pin: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: -PIN.width / 2,
    marginTop: -PIN.anchorY,
    pointerEvents: 'none',
  },
  pinImage: { width: PIN.width, height: PIN.height },
  locateButton: { position: 'absolute', right: PAGE_MARGIN, bottom: PAGE_MARGIN },
});
