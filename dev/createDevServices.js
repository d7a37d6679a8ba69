import { withOfflineSwitch } from './devSettings';
import { createFakeBilling } from './fakeBilling';
import { createFakeGeocoder } from './fakeGeocoder';
import { createFakeMediaStore } from './fakeMediaStore';
import { fakePlatformSignIn } from './fakePlatformSignIn';

const CONFIG = {
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
  supportEmail: 'support@example.com',
};

const consoleCrashReporter = {
  reportError: (error) => console.error(error),
  setUserId: () => undefined,
};

/** The `services` of App, with the stand-ins that `settings` control. */
export function createDevServices({ backend, asyncStorage, device, settings, getSampleUrl }) {
  return {
    config: CONFIG,
    backend,
    asyncStorage,
    device: { ...device, connectivity: withOfflineSwitch(device.connectivity, settings) },
    mediaStore: createFakeMediaStore({ files: device.files, settings, getSampleUrl }),
    billing: createFakeBilling({ settings, asyncStorage }),
    geocoder: createFakeGeocoder({ settings }),
    crashReporter: consoleCrashReporter,
    platformSignIn: fakePlatformSignIn,
  };
}
