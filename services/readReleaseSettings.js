/** The build's settings. Expo inlines each variable, so each must be written out in full. */
export function readReleaseSettings() {
  return {
    firebase: {
      apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    forcesLongPolling: process.env.EXPO_PUBLIC_FORCE_LONG_POLLING === 'true',
    config: {
      termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
      privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
      supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
    },
    mediaServerUrl: process.env.EXPO_PUBLIC_MEDIA_SERVER_URL,
    bugsnagApiKey: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
    hasAndroidMapKey: Boolean(process.env.EXPO_PUBLIC_ANDROID_MAPS_API_KEY),
    platformSignIn: {
      isAppleEnabled: process.env.EXPO_PUBLIC_APPLE_SIGN_IN === 'true',
      google: {
        webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
        iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      },
    },
  };
}
