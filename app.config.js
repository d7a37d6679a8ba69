const { version } = require('./package.json');

const NAVY = '#0F1B2D';
const REQUIRED_VARIABLES = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'EXPO_PUBLIC_TERMS_URL',
  'EXPO_PUBLIC_PRIVACY_URL',
  'EXPO_PUBLIC_SUPPORT_EMAIL',
];

// Libraries and Expo's template request these, but the app never uses them.
const BLOCKED_ANDROID_PERMISSIONS = [
  'RECORD_AUDIO',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
];

function checkVariables(env) {
  const missingNames = REQUIRED_VARIABLES.filter((name) => !env[name]);
  if (missingNames.length > 0)
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  // Both platforms block cleartext HTTP, and the requests carry ID tokens.
  if (
    env.EXPO_PUBLIC_MEDIA_SERVER_URL &&
    !env.EXPO_PUBLIC_MEDIA_SERVER_URL.startsWith('https://')
  ) {
    throw new Error('EXPO_PUBLIC_MEDIA_SERVER_URL must start with https://.');
  }
}

function listPlugins(env) {
  const googleClientId = env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  return [
    ['./plugins/withAsyncStorageSize', { megabytes: 256 }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: NAVY },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Setout uses the camera to photograph your jobs and floorplans.',
        photosPermission: 'Setout adds the photos you choose to your jobs.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Setout shows where you are on the map and which jobs are nearest.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: env.EXPO_PUBLIC_ANDROID_MAPS_API_KEY }],
    'expo-localization',
    '@react-native-community/datetimepicker',
    env.EXPO_PUBLIC_APPLE_SIGN_IN === 'true' && 'expo-apple-authentication',
    googleClientId && [
      '@react-native-google-signin/google-signin',
      { iosUrlScheme: googleClientId.split('.').reverse().join('.') },
    ],
  ].filter(Boolean);
}

module.exports = () => {
  const { env } = process;
  checkVariables(env);
  const identifier = env.APP_IDENTIFIER || 'app.setout.mobile';
  return {
    name: 'Setout',
    slug: 'setout',
    scheme: 'setout',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: identifier,
      usesAppleSignIn: env.EXPO_PUBLIC_APPLE_SIGN_IN === 'true',
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: identifier,
      // A restored backup would pair an old outbox and cursors with missing media.
      allowBackup: false,
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    },
    plugins: listPlugins(env),
    extra: env.EAS_PROJECT_ID ? { eas: { projectId: env.EAS_PROJECT_ID } } : {},
  };
};
