import {
  createFirestoreSupervisor,
  tolerateFirestoreAssertions,
} from './createFirestoreSupervisor';

jest.mock('firebase/firestore', () => ({
  terminate: () => Promise.reject(new Error('INTERNAL ASSERTION FAILED: (ID: b815)')),
}));

function throwAssertion() {
  throw new Error('FIRESTORE (12.19.0) INTERNAL ASSERTION FAILED: Unexpected state (ID: b815)');
}

const createSupervisor = () => createFirestoreSupervisor('first instance', () => 'second instance');
const getInstance = (supervisor) => supervisor.run((firestore) => firestore);

test('an assertion rejects the calls that the failed instance would never settle', async () => {
  const supervisor = createSupervisor();
  const pendingCommit = supervisor.run(() => new Promise(() => undefined));

  const results = await Promise.allSettled([pendingCommit, supervisor.run(throwAssertion)]);

  expect(results.map((result) => result.reason.code)).toEqual(['client-failed', 'client-failed']);
});

test('a failed instance is replaced', async () => {
  const supervisor = createSupervisor();
  await Promise.allSettled([supervisor.run(throwAssertion)]);

  await supervisor.replaceFailedInstance();

  expect(await getInstance(supervisor)).toBe('second instance');
});

test('an ordinary error keeps the instance', async () => {
  const supervisor = createSupervisor();
  await Promise.allSettled([supervisor.run(() => Promise.reject(new Error('unavailable')))]);

  await supervisor.replaceFailedInstance();

  expect(await getInstance(supervisor)).toBe('first instance');
});

test.each([
  ['INTERNAL ASSERTION FAILED: Unexpected state', false],
  ['undefined is not a function', true],
])('the uncaught error "%s" is passed on with isFatal %s', (message, isFatal) => {
  const defaultHandler = jest.fn();
  const errorUtils = { getGlobalHandler: () => defaultHandler, setGlobalHandler: jest.fn() };
  tolerateFirestoreAssertions(errorUtils);
  const [[handleError]] = errorUtils.setGlobalHandler.mock.calls;

  handleError(new Error(message), true);

  expect(defaultHandler).toHaveBeenCalledWith(new Error(message), isFatal);
});
