import { fireEvent, render, screen } from '@testing-library/react-native';
import { CLUSTER_COUNTS } from '../../constants/markers';
import { STAGE_IDS } from '../../domain/stages';
import MapView from './MapView';
import { MARKER_ICONS } from './markerIcons';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function NativeMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }), []);
    return <View testID="native-map" {...props} />;
  }
  return { __esModule: true, default: NativeMapView, Marker: View };
});

const REGION = { lat: 51.46, lng: -2.6, lngSpan: 0.04 };
const MARKER = { id: 'job-1', lat: 51.46, lng: -2.6, icon: 'quoting', label: 'Rewire, Quoting' };

const emitEvent = (name, event) => fireEvent(screen.getByTestId('native-map'), name, event);

/** Runs pending timers and returns the latitude of each camera move since the last call. */
function takeCameraMoves() {
  jest.runOnlyPendingTimers();
  const latitudes = mockAnimateToRegion.mock.calls.map(([region]) => region.latitude);
  mockAnimateToRegion.mockClear();
  return latitudes;
}

function renderReadyMap() {
  render(<MapView targetRegion={REGION} />);
  emitEvent('layout');
  emitEvent('mapReady');
  takeCameraMoves();
}

beforeEach(() => jest.useFakeTimers());

test('every stage and cluster size has an image', () => {
  const expectedNames = [
    ...STAGE_IDS.flatMap((stage) => [stage, `${stage}_selected`]),
    ...CLUSTER_COUNTS.map((count) => `cluster_${count}`),
  ];

  expect(Object.keys(MARKER_ICONS)).toEqual(expect.arrayContaining(expectedNames));
});

test('a marker is an untracked image with its tip on the coordinate', () => {
  render(<MapView targetRegion={REGION} markers={[MARKER]} />);

  expect(screen.getByLabelText('Rewire, Quoting').props).toMatchObject({
    coordinate: { latitude: 51.46, longitude: -2.6 },
    image: MARKER_ICONS.quoting.source,
    anchor: { x: 0.5, y: 46 / 52 },
    centerOffset: { x: 0, y: -20 },
    tracksViewChanges: false,
  });
});

test('a region requested before the map is ready is applied once it is', () => {
  render(<MapView targetRegion={REGION} />);
  screen.rerender(<MapView targetRegion={{ ...REGION, lat: 10 }} />);
  emitEvent('layout');
  expect(takeCameraMoves()).toEqual([]);

  emitEvent('mapReady');

  expect(takeCameraMoves()).toEqual([10]);
});

test('a move is repeated after a padding change, which cancels it on Android', () => {
  renderReadyMap();

  screen.rerender(<MapView targetRegion={REGION} bottomInset={270} />);

  expect(takeCameraMoves()).toEqual([REGION.lat]);
});

test('a move is repeated when Android recreates the map', () => {
  renderReadyMap();

  emitEvent('mapReady');

  expect(takeCameraMoves()).toEqual([REGION.lat]);
});

test('a move is not repeated after the user touches the map', () => {
  renderReadyMap();
  emitEvent('touchStart');

  emitEvent('mapReady');

  expect(takeCameraMoves()).toEqual([]);
});

test('a new region is applied after the user touches the map', () => {
  renderReadyMap();
  emitEvent('touchStart');

  screen.rerender(<MapView targetRegion={{ ...REGION, lat: 10 }} />);

  expect(takeCameraMoves()).toEqual([10]);
});

test('a press on a marker is not also a press on the map', () => {
  const onPress = jest.fn();
  render(<MapView targetRegion={REGION} onPress={onPress} />);

  emitEvent('press', { nativeEvent: { action: 'marker-press' } });

  expect(onPress).not.toHaveBeenCalled();
});

test('a long press reports its coordinate', () => {
  const onLongPress = jest.fn();
  render(<MapView targetRegion={REGION} onLongPress={onLongPress} />);

  emitEvent('longPress', { nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } });

  expect(onLongPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});

test('Android’s negative span across the antimeridian is reported as positive', () => {
  const onRegionChange = jest.fn();
  render(<MapView targetRegion={REGION} onRegionChange={onRegionChange} />);

  emitEvent('regionChangeComplete', { latitude: -17, longitude: 180, longitudeDelta: -358 });

  expect(onRegionChange).toHaveBeenCalledWith({ lat: -17, lng: 180, lngSpan: 2 });
});
