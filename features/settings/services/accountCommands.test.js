import { deleteAccount } from './accountCommands';

const CREDENTIAL = { providerId: 'apple.com' };

function setUp({ credential = CREDENTIAL } = {}) {
  const backend = {
    auth: {
      reauthenticateWithPlatform: jest.fn(),
      revokePlatformAccess: jest.fn(async () => undefined),
    },
    callFunction: jest.fn(),
  };
  const sync = { start: jest.fn(), stop: jest.fn() };
  const session = { signOut: jest.fn() };
  const workspace = { services: { backend, crashReporter: { reportError: jest.fn() } }, sync };
  const provider = { requestCredential: async () => credential };
  return {
    backend,
    sync,
    session,
    runDeletion: () => deleteAccount(workspace, { session, provider }),
  };
}

test('cancelling the provider’s prompt deletes nothing', async () => {
  const { backend, runDeletion } = setUp({ credential: null });

  await runDeletion();

  expect(backend.callFunction).not.toHaveBeenCalled();
});

test('a refused re-authentication deletes nothing', async () => {
  const { backend, runDeletion } = setUp();
  backend.auth.reauthenticateWithPlatform.mockRejectedValue(new Error('auth/user-mismatch'));

  await expect(runDeletion()).rejects.toThrow('auth/user-mismatch');

  expect(backend.callFunction).not.toHaveBeenCalled();
});

test('a failed token revocation does not stop the deletion', async () => {
  const { backend, session, runDeletion } = setUp();
  backend.auth.revokePlatformAccess.mockRejectedValue(
    new Error('accounts:revokeToken answered 500'),
  );

  await runDeletion();

  expect(session.signOut).toHaveBeenCalledWith({ erasesLocalData: true });
});

test('a failed deletion keeps the phone’s data and resumes sync', async () => {
  const { backend, sync, session, runDeletion } = setUp();
  backend.callFunction.mockRejectedValue(new Error('incomplete'));

  await expect(runDeletion()).rejects.toThrow('incomplete');

  expect(session.signOut).not.toHaveBeenCalled();
  expect(sync.start).toHaveBeenCalled();
});
