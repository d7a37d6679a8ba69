import { getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';
import { location } from '../../services/device/location';
import { UserError } from '../../utils/UserError';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const FIX = { coords: { latitude: 51.46, longitude: -2.6 } };
const PENDING_FIX = new Promise(() => undefined);

afterEach(() => jest.useRealTimers());

test('a recent position is used without waiting for a new fix', async () => {
  getLastKnownPositionAsync.mockResolvedValue(FIX);
  getCurrentPositionAsync.mockReturnValue(PENDING_FIX);

  expect(await location.getPosition()).toEqual({ lat: 51.46, lng: -2.6 });
});

test('a new fix is used when there is no recent position', async () => {
  getLastKnownPositionAsync.mockResolvedValue(null);
  getCurrentPositionAsync.mockResolvedValue(FIX);

  expect(await location.getPosition()).toEqual({ lat: 51.46, lng: -2.6 });
});

test('a fix that never arrives times out with a message for the user', async () => {
  jest.useFakeTimers();
  getLastKnownPositionAsync.mockResolvedValue(null);
  getCurrentPositionAsync.mockReturnValue(PENDING_FIX);

  const outcomes = Promise.allSettled([location.getPosition()]);
  await jest.runAllTimersAsync();

  expect(await outcomes).toMatchObject([{ reason: expect.any(UserError) }]);
});
