import {
  OAuthProvider,
  reauthenticateWithCredential,
  signInWithCredential,
  updateProfile,
} from 'firebase/auth';

const REVOKE_URL = 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';

function toFirebaseCredential({ providerId, idToken, rawNonce }) {
  return new OAuthProvider(providerId).credential({ idToken, rawNonce });
}

/** Each operation takes what a provider's `requestCredential()` resolved to. */
export function createPlatformAuth(auth) {
  async function signInWithPlatform(credential) {
    const { user } = await signInWithCredential(auth, toFirebaseCredential(credential));
    // Apple gives the name once, at the first sign-in, and not in the token.
    if (credential.name && !user.displayName)
      await updateProfile(user, { displayName: credential.name });
  }

  /** Apple requires this before an account is deleted. The SDK cannot revoke an authorization code. */
  async function revokePlatformAccess({ providerId, authorizationCode, bundleId }) {
    if (!authorizationCode) return;
    const idToken = await auth.currentUser.getIdToken();
    const response = await fetch(`${REVOKE_URL}?key=${auth.config.apiKey}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Ios-Bundle-Identifier': bundleId },
      body: JSON.stringify({ providerId, idToken, token: authorizationCode, tokenType: 'CODE' }),
    });
    if (!response.ok) throw new Error(`accounts:revokeToken answered ${response.status}`);
  }

  return {
    signInWithPlatform,
    reauthenticateWithPlatform: (credential) =>
      reauthenticateWithCredential(auth.currentUser, toFirebaseCredential(credential)),
    revokePlatformAccess,
  };
}
