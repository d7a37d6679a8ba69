import { Platform } from 'react-native';
import { backButton } from './backButton';
import { connectivity } from './connectivity';
import DatePicker from './DatePicker';
import DocumentView from './DocumentView';
import { documents } from './documents';
import { files } from './files';
import { getDeviceLocale } from './getDeviceLocale';
import { haptics } from './haptics';
import { images } from './images';
import { links } from './links';
import { location } from './location';
import MapView from './MapView';
import { printer } from './printer';
import { sharing } from './sharing';
import SignaturePad from './SignaturePad';

/** Everything that the app asks of the phone. */
export function createPhoneDevice({ hasAndroidMapKey }) {
  return {
    DatePicker,
    DocumentView,
    // Android crashes when a map mounts without an API key.
    MapView: Platform.OS === 'ios' || hasAndroidMapKey ? MapView : null,
    SignaturePad,
    backButton,
    connectivity,
    documents,
    files,
    haptics,
    images,
    links,
    locale: getDeviceLocale(),
    location,
    printer,
    sharing,
  };
}
