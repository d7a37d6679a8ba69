import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import App from './App';
import { unavailableBilling } from './services/billing/unavailableBilling';
import { createCrashReporter } from './services/crashReports/createCrashReporter';
import { createDeviceGeocoder } from './services/device/createDeviceGeocoder';
import { createPhoneDevice } from './services/device/createPhoneDevice';
import { createPlatformSignIn } from './services/device/createPlatformSignIn';
import { uploadFile } from './services/device/uploadFile';
import { createBackend } from './services/firebase/createBackend';
import {
  createFirebaseHandles,
  createPhonePersistence,
} from './services/firebase/createFirebaseHandles';
import { tolerateFirestoreAssertions } from './services/firebase/createFirestoreSupervisor';
import { createHttpMediaStore } from './services/mediaServer/createHttpMediaStore';
import { readReleaseSettings } from './services/readReleaseSettings';

const settings = readReleaseSettings();
tolerateFirestoreAssertions(global.ErrorUtils);
const crashReporter = createCrashReporter(settings.bugsnagApiKey);

const backend = createBackend(
  createFirebaseHandles({
    options: settings.firebase,
    persistence: createPhonePersistence(AsyncStorage),
    forcesLongPolling: settings.forcesLongPolling,
  }),
);

const services = {
  config: settings.config,
  backend,
  asyncStorage: AsyncStorage,
  device: createPhoneDevice({ hasAndroidMapKey: settings.hasAndroidMapKey }),
  mediaStore: settings.mediaServerUrl
    ? createHttpMediaStore({
        serverUrl: settings.mediaServerUrl,
        getIdToken: backend.auth.getIdToken,
        uploadFile,
      })
    : null,
  billing: unavailableBilling,
  geocoder: createDeviceGeocoder(),
  crashReporter,
  platformSignIn: createPlatformSignIn(settings.platformSignIn),
};

registerRootComponent(() => <App services={services} />);
