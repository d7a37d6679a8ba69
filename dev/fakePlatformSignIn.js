/** A provider whose token is unsigned JSON, which only the Auth emulator accepts. */
export function createFakeProvider(providerId, { sub, email, isVerified = true, name }) {
  const isApple = providerId === 'apple.com';
  return {
    providerId,
    label: isApple ? 'Continue with Apple' : 'Continue with Google',
    icon: isApple ? 'logo-apple' : 'logo-google',
    requestCredential: async () => ({
      providerId,
      idToken: JSON.stringify({ sub, email, email_verified: isVerified }),
      name,
    }),
  };
}

export const fakePlatformSignIn = [
  createFakeProvider('apple.com', {
    sub: 'apple-1',
    email: 'morgan@example.com',
    name: 'Morgan Reid',
  }),
  createFakeProvider('google.com', {
    sub: 'google-1',
    email: 'casey@example.com',
    name: 'Casey Lund',
  }),
];
