import { createHash } from 'node:crypto';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { createPlatformSignIn } from './createPlatformSignIn';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { FULL_NAME: 0, EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  randomUUID: require('node:crypto').randomUUID,
  digestStringAsync: async (algorithm, text) =>
    require('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(async () => true),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
}));

const GOOGLE = { webClientId: 'web-id', iosClientId: 'ios-id' };

function listProviders(platform, settings = { isAppleEnabled: true, google: GOOGLE }) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createPlatformSignIn(settings);
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', { isAppleEnabled: true, google: GOOGLE }, ['apple.com', 'google.com']],
  ['ios', { isAppleEnabled: false, google: GOOGLE }, []],
  ['ios', { isAppleEnabled: true, google: { webClientId: 'web-id' } }, ['apple.com']],
  ['android', { isAppleEnabled: true, google: GOOGLE }, ['google.com']],
  ['android', { isAppleEnabled: true, google: {} }, []],
])('%s with %j offers %j', (platform, settings, expectedIds) => {
  expect(listProviders(platform, settings).map(({ providerId }) => providerId)).toEqual(
    expectedIds,
  );
});

test('Apple receives the digest of the nonce that Firebase receives', async () => {
  signInAsync.mockResolvedValue({ identityToken: 'token', fullName: null });
  const { rawNonce } = await listProviders('ios')[0].requestCredential();
  expect(signInAsync.mock.lastCall[0].nonce).toBe(
    createHash('sha256').update(rawNonce).digest('hex'),
  );
});

test('Apple’s one-time name is kept', async () => {
  signInAsync.mockResolvedValue({
    identityToken: 'token',
    fullName: { givenName: 'Morgan', familyName: 'Reid' },
  });
  expect(await listProviders('ios')[0].requestCredential()).toMatchObject({ name: 'Morgan Reid' });
});

test('cancelling Apple’s sheet is not an error', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
  expect(await listProviders('ios')[0].requestCredential()).toBeNull();
});

test('Google’s ID token becomes the credential', async () => {
  GoogleSignin.hasPlayServices.mockResolvedValue(true);
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });
  expect(await listProviders('android')[0].requestCredential()).toEqual({
    providerId: 'google.com',
    idToken: 'token',
  });
});

test('cancelling Google’s chooser is not an error', async () => {
  GoogleSignin.hasPlayServices.mockResolvedValue(true);
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
  expect(await listProviders('android')[0].requestCredential()).toBeNull();
});
