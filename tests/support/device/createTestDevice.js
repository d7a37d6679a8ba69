import { View } from 'react-native';
import { createMediaDevice } from './createMediaDevice';
import { createTestLocation } from './createTestLocation';
import { createTestPrinter } from './createTestPrinter';
import TestDocumentView from './TestDocumentView';
import TestMapView from './TestMapView';
import TestSignaturePad from './TestSignaturePad';

// Choose with `fireEvent(screen.getByTestId('date-picker'), 'select', date)`.
function TestDatePicker(props) {
  return <View testID="date-picker" {...props} />;
}

/** Every device adapter. The actions are Jest mocks, and the pickers return one image. */
export function createTestDevice(options) {
  const device = createMediaDevice(options);
  const { files } = device;
  return {
    ...device,
    DatePicker: TestDatePicker,
    DocumentView: TestDocumentView,
    MapView: TestMapView,
    SignaturePad: TestSignaturePad,
    backButton: { subscribe: jest.fn(() => () => undefined) },
    haptics: { confirm: jest.fn() },
    links: { openUrl: jest.fn(), openSettings: jest.fn(), openDirections: jest.fn() },
    location: createTestLocation(),
    printer: createTestPrinter({ files }),
  };
}
