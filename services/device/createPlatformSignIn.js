import * as AppleAuthentication from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { UserError } from '../../utils/UserError';

async function requestAppleCredential() {
  const { FULL_NAME, EMAIL } = AppleAuthentication.AppleAuthenticationScope;
  // Apple signs the digest, and Firebase checks it against the original.
  const rawNonce = randomUUID();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  try {
    const { identityToken, authorizationCode, fullName } = await AppleAuthentication.signInAsync({
      requestedScopes: [FULL_NAME, EMAIL],
      nonce,
    });
    return {
      providerId: 'apple.com',
      idToken: identityToken,
      rawNonce,
      name: [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' '),
      authorizationCode,
      bundleId: Constants.expoConfig?.ios?.bundleIdentifier,
    };
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

async function requestGoogleCredential({ webClientId, iosClientId }) {
  // Importing the package crashes a build that lacks its native module, such as Expo Go.
  const { GoogleSignin } = require('@react-native-google-signin/google-signin');
  GoogleSignin.configure({ webClientId, iosClientId });
  await GoogleSignin.hasPlayServices().catch((error) => {
    throw new UserError('Google sign-in needs Google Play services. Use your email instead.', {
      cause: error,
    });
  });
  // Otherwise Google reuses the last account without showing the chooser.
  await GoogleSignin.signOut();
  const { type, data } = await GoogleSignin.signIn();
  return type === 'cancelled' ? null : { providerId: 'google.com', idToken: data.idToken };
}

/** The configured providers. `requestCredential()` resolves to null when the user cancels. */
export function createPlatformSignIn({ isAppleEnabled, google }) {
  const isIos = Platform.OS === 'ios';
  const hasApple = isIos && isAppleEnabled;
  // The App Store accepts Google sign-in only beside Apple's.
  const hasGoogle =
    Boolean(google.webClientId) && (!isIos || (hasApple && Boolean(google.iosClientId)));
  return [
    hasApple && {
      providerId: 'apple.com',
      label: 'Continue with Apple',
      icon: 'logo-apple',
      requestCredential: requestAppleCredential,
    },
    hasGoogle && {
      providerId: 'google.com',
      label: 'Continue with Google',
      icon: 'logo-google',
      requestCredential: () => requestGoogleCredential(google),
    },
  ].filter(Boolean);
}
