import { View } from 'react-native';
import { createHeadlessDevice } from './createHeadlessDevice';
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
  const device = createHeadlessDevice(options);
  const { files } = device;
  const pickImage = async () => ({
    uris: [await files.writeTemporaryFile('picked.jpg', 'image bytes')],
  });
  return {
    ...device,
    DatePicker: TestDatePicker,
    DocumentView: TestDocumentView,
    MapView: TestMapView,
    SignaturePad: TestSignaturePad,
    backButton: { subscribe: jest.fn(() => () => undefined) },
    documents: { pickDocuments: jest.fn(async () => []) },
    haptics: { confirm: jest.fn() },
    images: {
      takePhoto: jest.fn(pickImage),
      pickImages: jest.fn(pickImage),
      getInterruptedPick: jest.fn(async () => ({ uris: [] })),
      resizeImage: jest.fn(async (uri) => ({
        uri: await files.copyToTemporaryFile(uri, 'resized.jpg'),
        width: 400,
        height: 300,
      })),
    },
    links: { openUrl: jest.fn(), openSettings: jest.fn(), openDirections: jest.fn() },
    location: createTestLocation(),
    printer: createTestPrinter({ files }),
    sharing: { shareFile: jest.fn(), shareText: jest.fn() },
  };
}
