import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/colors';
import { getLongitudeScale, wrapLongitude } from '../../domain/geography';
import { LNG_SPANS } from '../../domain/mapRegions';
import { MARKER_ICONS } from '../../services/device/markerIcons';
import { SAMPLE_POSITION } from './previewLocation';
import { STREET_BACKDROP } from './streetBackdrop';

const LONG_PRESS_MS = 500;
const DRAG_THRESHOLD = 4;

function createProjection(region, { width, height }, topInset, bottomInset) {
  const center = { x: width / 2, y: (height + topInset - bottomInset) / 2 };
  const xScale = width / region.lngSpan;
  const yScale = xScale / getLongitudeScale(region.lat);
  return {
    center,
    toPoint: ({ lat, lng }) => ({
      x: center.x + wrapLongitude(lng - region.lng) * xScale,
      y: center.y - (lat - region.lat) * yScale,
    }),
    toCoordinate: ({ x, y }) => ({
      lat: Math.max(-85, Math.min(85, region.lat - (y - center.y) / yScale)),
      lng: wrapLongitude(region.lng + (x - center.x) / xScale),
    }),
  };
}

function PreviewMarker({ marker, point, onPress }) {
  const { source, width, height, anchorY } = MARKER_ICONS[marker.icon];
  const frame = { left: point.x - width / 2, top: point.y - anchorY };
  // Metro's web assets have one scale, which blurs in screenshots.
  const uri = source.uri.replace('.png', '@3x.png');
  return (
    <Pressable
      role={onPress ? 'button' : 'img'}
      testID="map-pin"
      aria-label={marker.label}
      tabIndex={onPress ? 0 : -1}
      style={[styles.marker, frame, marker.isSelected && styles.selectedMarker]}
      onPress={() => onPress?.(marker)}
    >
      <Image source={{ uri }} style={{ width, height }} />
    </Pressable>
  );
}

/** The browser's stand-in for services/device/MapView.js. Drag to pan, and scroll to zoom. */
export default function PreviewMapView({
  targetRegion,
  markers = [],
  topInset = 0,
  bottomInset = 0,
  showsUserLocation,
  onRegionChange,
  onMarkerPress,
  onPress,
  onLongPress,
}) {
  const [size, setSize] = useState(null);
  const [moved, setMoved] = useState(null);
  const [backdropOffset, setBackdropOffset] = useState({ x: 0, y: 0 });
  const gesture = useRef(null);
  const region = moved?.targetRegion === targetRegion ? moved.region : targetRegion;
  const projection = size && createProjection(region, size, topInset, bottomInset);
  const moveRegion = (fields) => setMoved({ targetRegion, region: { ...region, ...fields } });
  const getEventCoordinate = ({ nativeEvent }) =>
    projection.toCoordinate({ x: nativeEvent.offsetX, y: nativeEvent.offsetY });

  const reportRegion = useEffectEvent(() => onRegionChange?.(region));
  useEffect(() => {
    reportRegion();
  }, [region]);

  function handlePointerDown(event) {
    const coordinate = getEventCoordinate(event);
    const timer = setTimeout(() => {
      gesture.current = null;
      onLongPress?.(coordinate);
    }, LONG_PRESS_MS);
    gesture.current = { x: event.clientX, y: event.clientY, timer, isDrag: false };
  }

  function handlePointerMove({ clientX, clientY }) {
    if (!gesture.current) return;
    const [dx, dy] = [clientX - gesture.current.x, clientY - gesture.current.y];
    if (Math.hypot(dx, dy) < DRAG_THRESHOLD) return;
    clearTimeout(gesture.current.timer);
    gesture.current = { x: clientX, y: clientY, isDrag: true };
    moveRegion(
      projection.toCoordinate({ x: projection.center.x - dx, y: projection.center.y - dy }),
    );
    setBackdropOffset(({ x, y }) => ({ x: x + dx, y: y + dy }));
  }

  function endGesture() {
    clearTimeout(gesture.current?.timer);
    gesture.current = null;
  }

  function handlePointerUp(event) {
    if (gesture.current?.isDrag === false) onPress?.(getEventCoordinate(event));
    endGesture();
  }

  const handleWheel = ({ deltaY }) =>
    moveRegion({ lngSpan: Math.min(LNG_SPANS.world, region.lngSpan * 2 ** (deltaY / 400)) });

  const userPoint = showsUserLocation && projection?.toPoint(SAMPLE_POSITION);
  return (
    <View
      style={styles.map}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}
    >
      <div
        data-testid="map"
        style={{
          flex: 1,
          touchAction: 'none',
          backgroundImage: STREET_BACKDROP,
          backgroundPosition: `calc(50% + ${backdropOffset.x}px) calc(50% + ${backdropOffset.y}px)`,
        }}
        onPointerDown={handlePointerDown}
        onPointerMove={handlePointerMove}
        onPointerUp={handlePointerUp}
        onPointerLeave={endGesture}
        onWheel={handleWheel}
      />
      {userPoint && <View style={[styles.user, { left: userPoint.x, top: userPoint.y }]} />}
      {projection &&
        markers.map((marker) => (
          <PreviewMarker
            key={marker.id}
            marker={marker}
            point={projection.toPoint(marker)}
            onPress={onMarkerPress}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'clip' },
  marker: { position: 'absolute' },
  selectedMarker: { zIndex: 1 },
  user: {
    position: 'absolute',
    width: 18,
    height: 18,
    margin: -9,
    borderRadius: 9,
    borderWidth: 3,
    borderColor: COLORS.card,
    backgroundColor: COLORS.accent,
    boxShadow: '0 0 0 8px rgba(37, 99, 235, 0.16)',
    pointerEvents: 'none',
  },
});
