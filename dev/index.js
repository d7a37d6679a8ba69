import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import App from '../App';
import { createBackend } from '../services/firebase/createBackend';
import { createDevServices } from './createDevServices';
import DevMenu from './DevMenu';
import { createDevSettings } from './devSettings';
import { connectToEmulators } from './emulators';
import { withCommunityModes } from './withCommunityModes';

// Loaded on demand, because the phone's native modules cannot be imported in a browser.
const { createPlatform } =
  Platform.OS === 'web' ? require('./preview/previewPlatform') : require('./phonePlatform');

const settings = createDevSettings();
const { asyncStorage = AsyncStorage, device, persistence, serverUrl } = createPlatform(settings);
const handles = connectToEmulators({ host: new URL(serverUrl).hostname, persistence });

const services = {
  ...createDevServices({
    backend: withCommunityModes(createBackend(handles), settings),
    asyncStorage,
    device,
    settings,
    getSampleUrl: (name) => `${serverUrl}/samples/${name}`,
  }),
  SettingsExtension: () => <DevMenu settings={settings} />,
};

registerRootComponent(() => <App services={services} />);
