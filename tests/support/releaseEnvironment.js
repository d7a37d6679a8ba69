/** The required variables of a release build, with values that reach no real service. */
const RELEASE_ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'placeholder',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'placeholder',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'placeholder',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@example.com',
};

module.exports = { RELEASE_ENVIRONMENT };
