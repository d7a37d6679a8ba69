import { createCrashReporter } from '../../services/crashReports/createCrashReporter';
import { waitUntil } from '../support/waitUntil';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
// Bugsnag keeps undelivered reports and its device id on disk.
jest.mock(
  '@bugsnag/delivery-expo/queue',
  () =>
    class {
      init = async () => undefined;
      peek = async () => null;
      enqueue = jest.fn();
    },
);

const SECRET_TEXT = 'Elm Road Lettings';
const fetchMock = jest.fn(async () => ({ ok: true, text: async () => '' }));
let crashReporter;

async function captureReport(error) {
  fetchMock.mockClear();
  crashReporter.reportError(error);
  const [, { body }] = await waitUntil(() =>
    fetchMock.mock.calls.find(([url]) => url.includes('notify')),
  );
  return body;
}

beforeAll(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  ['log', 'debug', 'info', 'warn'].forEach((method) =>
    jest.spyOn(console, method).mockImplementation(),
  );
  globalThis.fetch = fetchMock;
  crashReporter = createCrashReporter('0'.repeat(32));
  crashReporter.setUserId('uid-1');
  await jest.advanceTimersByTimeAsync(10);
});

test('a report identifies the user by id alone', async () => {
  const { events } = JSON.parse(await captureReport(new Error('Failure')));
  expect(events[0].user).toEqual({ id: 'uid-1' });
});

test('a report keeps the error’s class and code', async () => {
  const { events } = JSON.parse(
    await captureReport(Object.assign(new TypeError(SECRET_TEXT), { code: 'failed-precondition' })),
  );
  expect(events[0].exceptions[0]).toMatchObject({
    errorClass: 'TypeError',
    errorMessage: 'failed-precondition',
  });
});

test.each([
  ['a message', () => new Error(`No document at participants/${SECRET_TEXT}`)],
  ['a multi-line message', () => new Error(`Invalid value:\n${SECRET_TEXT}`)],
  ['an error cause', () => new Error('Failure', { cause: new Error(SECRET_TEXT) })],
  ['an object cause', () => new Error('Failure', { cause: { name: SECRET_TEXT } })],
  ['a thrown record', () => ({ clientName: SECRET_TEXT })],
])('record contents in %s never leave the phone', async (_, createError) => {
  expect(await captureReport(createError())).not.toContain(SECRET_TEXT);
});

test('breadcrumbs hold neither logs nor earlier errors', async () => {
  console.log(SECRET_TEXT);
  await captureReport(new Error(SECRET_TEXT));
  expect(await captureReport(new Error('Failure'))).not.toContain(SECRET_TEXT);
});
