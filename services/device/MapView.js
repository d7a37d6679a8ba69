import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, { Marker } from 'react-native-maps';
import { MARKER_ICONS } from './markerIcons';

const CAMERA_ANIMATION_MS = 300;
// On Android a padding change cancels a camera animation, so the padding is applied first.
const CAMERA_DELAY_MS = 50;
// The map fits both deltas, so a negligible latitude delta lets the longitude span set the zoom.
const LATITUDE_DELTA = 0.00001;

const toNativeCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const toCoordinate = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });
const toNativeRegion = (region) => ({
  ...toNativeCoordinate(region),
  latitudeDelta: LATITUDE_DELTA,
  longitudeDelta: region.lngSpan,
});
// Android's delta is negative when the region crosses the antimeridian.
const toRegion = (nativeRegion) => ({
  ...toCoordinate(nativeRegion),
  lngSpan: nativeRegion.longitudeDelta + (nativeRegion.longitudeDelta < 0 ? 360 : 0),
});

// Markers have no child views, which clip and flicker on Android.
function ImageMarker({ marker, onPress }) {
  const { source, height, anchorY } = MARKER_ICONS[marker.icon];
  return (
    <Marker
      identifier={marker.id}
      accessibilityLabel={marker.label}
      coordinate={toNativeCoordinate(marker)}
      image={source}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: anchorY / height }}
      centerOffset={{ x: 0, y: height / 2 - anchorY }}
      zIndex={marker.isSelected ? 1 : 0}
      tracksViewChanges={false}
      stopPropagation
      onPress={() => onPress?.(marker)}
    />
  );
}

/**
 * Shows `markers` (`{ id, lat, lng, icon, label, isSelected }`), and moves to `targetRegion`
 * whenever that reference changes. Regions describe the area between `topInset` and `bottomInset`.
 * `onPress` and `onLongPress` receive a coordinate.
 */
export default function MapView({
  targetRegion,
  markers = [],
  topInset = 0,
  bottomInset = 0,
  showsUserLocation = false,
  onRegionChange,
  onMarkerPress,
  onPress,
  onLongPress,
}) {
  const [initialRegion] = useState(() => toNativeRegion(targetRegion));
  const [map, setMap] = useState(null);
  // Android recreates the map, with its earlier camera, each time its screen is shown again.
  const [readyCount, setReadyCount] = useState(0);
  const [hasLayout, setHasLayout] = useState(false);
  const isTouchedSinceTarget = useRef(false);
  const isReady = readyCount > 0;

  useEffect(() => {
    isTouchedSinceTarget.current = false;
  }, [targetRegion]);

  // A move is repeated after whatever can interrupt it, unless the user has taken over the camera.
  useEffect(() => {
    // Android drops a move before the map is ready, and throws on one before layout.
    if (readyCount === 0 || !hasLayout || isTouchedSinceTarget.current) return undefined;
    const timer = setTimeout(
      () => map?.animateToRegion(toNativeRegion(targetRegion), CAMERA_ANIMATION_MS),
      CAMERA_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [map, readyCount, hasLayout, targetRegion, topInset, bottomInset]);

  function handleTouchStart() {
    isTouchedSinceTarget.current = true;
  }

  function handlePress({ nativeEvent }) {
    if (nativeEvent.action !== 'marker-press') onPress?.(toCoordinate(nativeEvent.coordinate));
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={() => setHasLayout(true)}
      onTouchStart={handleTouchStart}
    >
      <NativeMapView
        ref={setMap}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        // Android's padding setter dereferences the map, which is null until it is ready.
        mapPadding={isReady ? { top: topInset, bottom: bottomInset, left: 0, right: 0 } : undefined}
        userInterfaceStyle="light"
        showsUserLocation={showsUserLocation}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        poiClickEnabled={false}
        // Clustering derives the zoom from the longitude span, which rotation and pitch distort.
        rotateEnabled={false}
        pitchEnabled={false}
        onMapReady={() => setReadyCount((count) => count + 1)}
        onRegionChangeComplete={(nativeRegion) => onRegionChange?.(toRegion(nativeRegion))}
        onPress={handlePress}
        onLongPress={({ nativeEvent }) => onLongPress?.(toCoordinate(nativeEvent.coordinate))}
      >
        {markers.map((marker) => (
          // An untracked marker keeps its first image, so the icon is part of the key.
          <ImageMarker
            key={`${marker.id}:${marker.icon}`}
            marker={marker}
            onPress={onMarkerPress}
          />
        ))}
      </NativeMapView>
    </View>
  );
}
