import { createDevSettings } from '../../../dev/devSettings';
import { createFakeGeocoder } from '../../../dev/fakeGeocoder';
import { locateAddress } from './locateAddress';

function locate(address, settingValues = {}) {
  const settings = createDevSettings();
  settings.setState(settingValues);
  return locateAddress(createFakeGeocoder({ settings }), address);
}

test('a single match gives its whole address and its coordinate', async () => {
  expect(await locate('14 elm')).toEqual({
    address: '14 Elm Road, Bristol',
    coordinate: { lat: 51.4672, lng: -2.5931 },
  });
});

test.each([
  ['several matches', 'Elm Road', {}, /Choose one/],
  ['no match', 'Nowhere Lane', {}, /Can’t find/],
  ['no connection', '14 Elm Road', { isOffline: true }, /Drop a pin/],
])('with %s the user is asked for the spot', async (_, address, settingValues, expected) => {
  expect(await locate(address, settingValues)).toEqual({
    message: expect.stringMatching(expected),
  });
});
