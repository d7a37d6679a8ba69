import { browserLocalPersistence } from 'firebase/auth';
import { TextInput } from 'react-native';
import { getDeviceLocale } from '../../services/device/getDeviceLocale';
import PreviewDatePicker from './PreviewDatePicker';
import PreviewDocumentView from './PreviewDocumentView';
import { previewFileNames, previewFiles } from './previewFiles';
import { previewLocation } from './previewLocation';
import PreviewMapView from './PreviewMapView';
import { previewDocuments, previewImages } from './previewPickers';
import { previewPrinter } from './previewPrinter';
import PreviewSignaturePad from './PreviewSignaturePad';
import { previewStorage } from './previewStorage';

// The bottom sheet's input calls this React Native method, which react-native-web names differently.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

function subscribeToEvents(target, eventNames, listener) {
  eventNames.forEach((name) => target.addEventListener(name, listener));
  return () => eventNames.forEach((name) => target.removeEventListener(name, listener));
}

const connectivity = {
  subscribeToConnection(listener) {
    listener(navigator.onLine);
    return subscribeToEvents(window, ['online', 'offline'], () => listener(navigator.onLine));
  },
  subscribeToForeground: (listener) =>
    subscribeToEvents(document, ['visibilitychange'], () => !document.hidden && listener()),
};

function downloadFile(uri, name) {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

// The browser has no share sheet, so sharing downloads the file.
const sharing = {
  shareFile: async (uri, { title }) => downloadFile(uri, previewFileNames.get(uri) ?? title),
  shareText: async (message) =>
    downloadFile(URL.createObjectURL(new Blob([message])), 'Shared text.txt'),
};

const openUrl = async (url) => console.info(`Preview: a phone would open ${url}`);

export function createPlatform(settings) {
  // Browser tests flip the dev switches through this.
  window.devSettings = settings;
  const device = {
    DatePicker: PreviewDatePicker,
    DocumentView: PreviewDocumentView,
    MapView: PreviewMapView,
    SignaturePad: PreviewSignaturePad,
    backButton: {
      subscribe: (listener) =>
        subscribeToEvents(window, ['keyup'], (event) => event.key === 'Escape' && listener()),
    },
    connectivity,
    documents: previewDocuments,
    files: previewFiles,
    haptics: { confirm: () => undefined },
    images: previewImages,
    links: {
      openUrl,
      openSettings: () => openUrl('Settings'),
      openDirections: ({ lat, lng }) => openUrl(`directions to ${lat},${lng}`),
    },
    locale: getDeviceLocale(),
    location: previewLocation,
    printer: previewPrinter,
    sharing,
  };
  return {
    asyncStorage: previewStorage,
    device,
    persistence: browserLocalPersistence,
    serverUrl: window.location.origin,
  };
}
