import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { createPhoneDevice } from '../services/device/createPhoneDevice';
import { createPhonePersistence } from '../services/firebase/createFirebaseHandles';

export function createPlatform() {
  // Expo Go brings its own map key.
  const device = createPhoneDevice({ hasAndroidMapKey: true });
  // The fake MediaStore returns file URIs, which the native downloader does not accept.
  const download = (url, path) =>
    url.startsWith('file:') ? device.files.importFile(url, path) : device.files.download(url, path);
  return {
    device: { ...device, files: { ...device.files, download } },
    persistence: createPhonePersistence(AsyncStorage),
    serverUrl: `http://${Constants.expoConfig.hostUri}`,
  };
}
