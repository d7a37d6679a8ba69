import { spawnSync } from 'node:child_process';
import { RELEASE_ENVIRONMENT } from '../tests/support/releaseEnvironment';

function runIntrospection(variables) {
  const env = {
    PATH: process.env.PATH,
    EXPO_OFFLINE: '1',
    EXPO_NO_DOTENV: '1',
    EXPO_NO_TELEMETRY: '1',
    ...variables,
  };
  return spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env, encoding: 'utf8' },
  );
}

test('a missing required variable fails the build and is named', () => {
  const { status, stderr } = runIntrospection({
    ...RELEASE_ENVIRONMENT,
    EXPO_PUBLIC_FIREBASE_APP_ID: '',
  });
  expect(status).not.toBe(0);
  expect(stderr).toContain('Missing environment variables: EXPO_PUBLIC_FIREBASE_APP_ID.');
});

describe('the native projects', () => {
  let android, ios;

  beforeAll(() => {
    const { stdout } = runIntrospection({
      ...RELEASE_ENVIRONMENT,
      EXPO_PUBLIC_ANDROID_MAPS_API_KEY: 'map-key',
    });
    ({ android, ios } = JSON.parse(stdout)._internal.modResults);
  });

  test('Android requests only the permissions that the app uses', () => {
    const names = android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    // CAMERA is merged in from expo-image-picker's own manifest.
    expect(names.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('iOS explains only the permissions that the app uses', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(keys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('Android’s storage cap is 256 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });

  test('Android carries the map key', () => {
    expect(android.manifest.manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'map-key' },
    });
  });
});
