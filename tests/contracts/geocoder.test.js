import { geocodeAsync, reverseGeocodeAsync } from 'expo-location';
import { createDevSettings } from '../../dev/devSettings';
import { createFakeGeocoder } from '../../dev/fakeGeocoder';
import { createDeviceGeocoder } from '../../services/device/createDeviceGeocoder';
import { GeocoderError } from '../../utils/GeocoderError';

jest.mock('expo-location', () => ({ geocodeAsync: jest.fn(), reverseGeocodeAsync: jest.fn() }));

const ELM_ROAD = { address: '14 Elm Road, Bristol', lat: 51.4672, lng: -2.5931 };
const ADDRESS_PARTS = { streetNumber: '14', street: 'Elm Road', city: 'Bristol', postalCode: null };
const IOS_ADDRESS = { ...ADDRESS_PARTS, name: '14 Elm Road' };
const ANDROID_ADDRESS = { ...ADDRESS_PARTS, name: '14', formattedAddress: ELM_ROAD.address };

const createCodedError = (code) => Object.assign(new Error(code), { code });

function setUpFake() {
  const settings = createDevSettings();
  return {
    geocoder: createFakeGeocoder({ settings }),
    setIsOffline: (isOffline) => settings.setState({ isOffline }),
  };
}

/** Doubles a phone's geocoder: whole addresses only, coordinates only, one request at a time. */
function setUpDevice(nativeAddress) {
  const phone = { isOffline: false, isBusy: false };
  async function respond(results) {
    if (phone.isOffline || phone.isBusy) throw createCodedError('ERR_GEOCODING_NETWORK');
    phone.isBusy = true;
    await Promise.resolve();
    phone.isBusy = false;
    return results;
  }
  const elmRoadResults = [{ latitude: ELM_ROAD.lat, longitude: ELM_ROAD.lng }];
  geocodeAsync.mockImplementation((text) =>
    respond(/14 elm road/i.test(text) ? elmRoadResults : []),
  );
  reverseGeocodeAsync.mockImplementation(({ latitude }) =>
    respond(latitude === ELM_ROAD.lat ? [nativeAddress] : []),
  );
  return {
    geocoder: createDeviceGeocoder(),
    setIsOffline: (isOffline) => Object.assign(phone, { isOffline }),
  };
}

describe.each([
  ['the fake geocoder', setUpFake],
  ['the device geocoder on iOS', () => setUpDevice(IOS_ADDRESS)],
  ['the device geocoder on Android', () => setUpDevice(ANDROID_ADDRESS)],
])('%s', (_, setUp) => {
  test('finds a typed address, whatever its case and outer spaces', async () => {
    expect(await setUp().geocoder.search(' 14 elm ROAD ')).toEqual([ELM_ROAD]);
  });

  test.each(['Nowhere Lane', '  '])('finds nothing for "%s"', async (text) => {
    expect(await setUp().geocoder.search(text)).toEqual([]);
  });

  test('names the address at a coordinate', async () => {
    expect(await setUp().geocoder.reverse(ELM_ROAD.lat, ELM_ROAD.lng)).toBe(ELM_ROAD.address);
  });

  test('has no address for a coordinate at sea', async () => {
    expect(await setUp().geocoder.reverse(0, -30)).toBeNull();
  });

  test('answers simultaneous requests', async () => {
    const { geocoder } = setUp();

    const results = await Promise.all([geocoder.search('14 Elm Road'), geocoder.reverse(0, -30)]);

    expect(results).toEqual([[ELM_ROAD], null]);
  });

  test.each([
    ['search', ['14 Elm Road']],
    ['reverse', [ELM_ROAD.lat, ELM_ROAD.lng]],
  ])('%s rejects with a GeocoderError while offline', async (method, parameters) => {
    const { geocoder, setIsOffline } = setUp();
    setIsOffline(true);

    await expect(geocoder[method](...parameters)).rejects.toThrow(GeocoderError);
  });
});

describe('the device geocoder', () => {
  afterEach(() => jest.useRealTimers());

  test('keeps the typed address when the lookup names the house next door', async () => {
    const { geocoder } = setUpDevice({ ...IOS_ADDRESS, name: '12 Elm Road', streetNumber: '12' });

    expect(await geocoder.search('14 Elm Road')).toMatchObject([
      { address: '14 Elm Road', nearestAddress: '12 Elm Road, Bristol' },
    ]);
  });

  test('gives the street of a landmark, not its name', async () => {
    const { geocoder } = setUpDevice({ ...IOS_ADDRESS, name: 'The Old Chapel' });

    expect(await geocoder.reverse(ELM_ROAD.lat, ELM_ROAD.lng)).toBe(ELM_ROAD.address);
  });

  test('reports Android’s missing location permission', async () => {
    const { geocoder } = setUpDevice(ANDROID_ADDRESS);
    geocodeAsync.mockRejectedValueOnce(createCodedError('ERR_LOCATION_UNAUTHORIZED'));

    await expect(geocoder.search('14 Elm Road')).rejects.toMatchObject({ reason: 'permission' });
  });

  test('times out a request that never answers, and serves the next', async () => {
    jest.useFakeTimers();
    const { geocoder } = setUpDevice(IOS_ADDRESS);
    geocodeAsync.mockReturnValueOnce(new Promise(() => undefined));

    const outcomes = Promise.allSettled([geocoder.search('a'), geocoder.search('14 Elm Road')]);
    await jest.runAllTimersAsync();

    expect(await outcomes).toMatchObject([
      { reason: expect.any(GeocoderError) },
      { value: [ELM_ROAD] },
    ]);
  });
});
