import { Pressable, View } from 'react-native';

// Gestures: `fireEvent(screen.getByTestId('map'), 'longPress', { lat, lng })`.
// A pin is a button named "<title>, <stage>", whose `marker` prop has its coordinate and icon.
export default function TestMapView({ markers = [], onMarkerPress, ...props }) {
  return (
    <View testID="map" {...props}>
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          testID="map-pin"
          role="button"
          aria-label={marker.label}
          marker={marker}
          onPress={() => onMarkerPress?.(marker)}
        />
      ))}
    </View>
  );
}
