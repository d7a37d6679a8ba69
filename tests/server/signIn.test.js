import { createFakeProvider } from '../../dev/fakePlatformSignIn';
import { createAccount, readDocument } from '../../dev/seed/emulatorAdmin';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { createRecordId } from '../../domain/records/changes';
import { createEmulatorClient } from '../support/emulatorClient';

const COMPANY = {
  ownerName: 'Robin',
  units: 'metric',
  name: 'Ashby',
  trades: ['electrical'],
  country: 'GB',
  currency: 'GBP',
  taxRatePct: 20,
};

async function connect(account) {
  const { handles, services } = await createEmulatorClient({ account });
  return { ...services.backend, getUser: () => handles.auth.currentUser };
}

function requestCredential(providerId, claims) {
  const sub = createRecordId();
  return createFakeProvider(providerId, {
    sub,
    email: `${sub}@example.com`,
    ...claims,
  }).requestCredential();
}

describe.each(['apple.com', 'google.com'])('%s', (providerId) => {
  test('a credential signs in a new user under their name', async () => {
    const { auth, getUser } = await connect();
    await auth.signInWithPlatform(await requestCredential(providerId, { name: 'Morgan Reid' }));
    expect(getUser()).toMatchObject({ displayName: 'Morgan Reid', providerData: [{ providerId }] });
  });

  test('a verified address signs in to its existing account', async () => {
    const account = await createAccount();
    const { auth, getUser } = await connect();
    await auth.signInWithPlatform(await requestCredential(providerId, { email: account.email }));
    expect(getUser().uid).toBe(account.uid);
  });

  test('an unverified address cannot take over an existing account', async () => {
    const { email } = await createAccount();
    const { auth } = await connect();
    await expect(
      auth.signInWithPlatform(await requestCredential(providerId, { email, isVerified: false })),
    ).rejects.toThrow('already has an account');
  });

  test('the same credential re-authenticates', async () => {
    const { auth } = await connect();
    const credential = await requestCredential(providerId);
    await auth.signInWithPlatform(credential);
    await expect(auth.reauthenticateWithPlatform(credential)).resolves.toMatchObject({
      operationType: 'reauthenticate',
    });
  });

  test('another person’s credential does not re-authenticate', async () => {
    const { auth } = await connect();
    await auth.signInWithPlatform(await requestCredential(providerId));
    await expect(
      auth.reauthenticateWithPlatform(await requestCredential(providerId)),
    ).rejects.toThrow('different account');
  });
});

describe('email and password', () => {
  test('an unknown address gets the same message as a wrong password', async () => {
    const { auth } = await connect();
    await expect(
      auth.signIn({ email: 'unknown@example.com', password: TEST_PASSWORD }),
    ).rejects.toThrow('don’t match');
  });

  test('a password reset does not reveal an unknown address', async () => {
    const { auth } = await connect();
    await expect(auth.sendPasswordReset('unknown@example.com')).resolves.toBeUndefined();
  });

  test('signing up with a taken address says to sign in', async () => {
    const { email } = await createAccount();
    const { auth } = await connect();
    await expect(auth.signUp({ name: 'Robin', email, password: TEST_PASSWORD })).rejects.toThrow(
      'Sign in instead',
    );
  });
});

describe('createCompany', () => {
  test('starts on the free plan whatever the caller asks for', async () => {
    const { callFunction } = await connect(await createAccount());
    const { companyId } = await callFunction('createCompany', { ...COMPANY, plan: 'pro' });
    expect(await readDocument(`companies/${companyId}`)).toMatchObject({ plan: 'free' });
  });

  test('returns the same company when retried', async () => {
    const { callFunction } = await connect(await createAccount());
    expect(await callFunction('createCompany', COMPANY)).toEqual(
      await callFunction('createCompany', COMPANY),
    );
  });

  test('refuses invalid details', async () => {
    const { callFunction } = await connect(await createAccount());
    await expect(
      callFunction('createCompany', { ...COMPANY, taxRatePct: 101 }),
    ).rejects.toMatchObject({ reason: 'invalid:taxRatePct' });
  });

  test('refuses a signed-out caller', async () => {
    const { callFunction } = await connect();
    await expect(callFunction('createCompany', COMPANY)).rejects.toMatchObject({
      reason: 'signedOut',
    });
  });
});
