import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { disk, File, Paths, resetDisk } from '../../tests/support/device/fileSystemDouble';
import { documents } from './documents';
import { files } from './files';
import { images } from './images';
import { sharing } from './sharing';

jest.mock('expo-file-system', () => require('../../tests/support/device/fileSystemDouble'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const CANCELLED = { canceled: true, assets: null };
const PICKED_URI = 'file:///app-1/cache/picked.heic';

beforeEach(() => {
  resetDisk();
  disk.contents.set(PICKED_URI, 'image bytes');
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('picking images', () => {
  test('a denied camera permission is named', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await images.takePhoto()).toEqual({ uris: [], deniedPermission: 'camera' });
  });

  test('a denied storage permission on Android 9 is named', async () => {
    ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
    expect(await images.takePhoto()).toEqual({ uris: [], deniedPermission: 'photos' });
  });

  test('cancelling gives no images', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue(CANCELLED);
    expect((await images.takePhoto()).uris).toEqual([]);
  });

  test.each([
    ['2024:03:08 14:05:30', new Date(2024, 2, 8, 14, 5, 30).getTime()],
    ['0000:00:00 00:00:00', undefined],
    ['2999:01:01 00:00:00', undefined],
    [undefined, undefined],
  ])('the EXIF time %s gives the capture time %s', async (DateTimeOriginal, expected) => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: PICKED_URI, exif: { DateTimeOriginal } }],
    });
    expect((await images.pickImages()).captureTimes[PICKED_URI]).toBe(expected);
  });

  test.each([null, { code: 'ERR_FAILED_TO_READ_FILE' }])(
    'the pending result %j gives no images',
    async (result) => {
      ImagePicker.getPendingResultAsync.mockResolvedValue(result);
      expect((await images.getInterruptedPick()).uris).toEqual([]);
    },
  );
});

describe('resizing', () => {
  /** Like the native module, decodes upright and saves pixels only. Returns the unreleased objects. */
  function mockDecoder({ width, height, orientation = 1 }) {
    const liveObjects = new Set();
    function track(object) {
      liveObjects.add(object);
      return Object.assign(object, { release: () => liveObjects.delete(object) });
    }
    let size = orientation === 6 ? { width: height, height: width } : { width, height };
    ImageManipulator.manipulate.mockImplementation(() =>
      track({
        resize(target) {
          const scale = target.width ? target.width / size.width : target.height / size.height;
          size = { width: size.width * scale, height: size.height * scale };
        },
        async renderAsync() {
          const rendered = size;
          const saveAsync = async ({ format }) => ({ uri: `saved.${format}`, ...rendered });
          return track({ ...rendered, saveAsync });
        },
      }),
    );
    return liveObjects;
  }

  test('a photo with EXIF orientation 6 is limited on its upright height', async () => {
    mockDecoder({ width: 4000, height: 3000, orientation: 6 });
    expect(await images.resizeImage(PICKED_URI, { maxSize: 2000 })).toEqual({
      uri: 'saved.jpeg',
      width: 1500,
      height: 2000,
    });
  });

  test('a small HEIC photo is re-encoded as JPEG without being enlarged', async () => {
    mockDecoder({ width: 800, height: 600 });
    expect(await images.resizeImage(PICKED_URI, { maxSize: 2000 })).toEqual({
      uri: 'saved.jpeg',
      width: 800,
      height: 600,
    });
  });

  test('every decoded bitmap is released', async () => {
    const liveObjects = mockDecoder({ width: 4000, height: 3000 });
    await images.resizeImage(PICKED_URI, { maxSize: 2000 });
    expect(liveObjects.size).toBe(0);
  });
});

describe('picking documents', () => {
  test('cancelling gives none', async () => {
    getDocumentAsync.mockResolvedValue(CANCELLED);
    expect(await documents.pickDocuments()).toEqual([]);
  });

  test('a missing size and type are filled in', async () => {
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: PICKED_URI, name: 'plan' }] });
    expect(await documents.pickDocuments()).toMatchObject([
      { size: 11, mime: 'application/octet-stream' },
    ]);
  });
});

describe('storing files', () => {
  const readFile = async (path) => disk.contents.get(await files.getUri(path));

  test('an imported file outlives the cache', async () => {
    await files.importFile(PICKED_URI, 'media/a.jpg');
    disk.contents.delete(PICKED_URI);
    expect(await readFile('media/a.jpg')).toBe('image bytes');
  });

  test('a file still opens after an update moves the document directory', async () => {
    await files.importFile(PICKED_URI, 'media/a.jpg');

    Paths.document = 'file:///app-2/documents';
    disk.contents = new Map(
      [...disk.contents].map(([uri, content]) => [uri.replace('app-1', 'app-2'), content]),
    );

    expect(await readFile('media/a.jpg')).toBe('image bytes');
  });

  test('a finished download is stored', async () => {
    File.downloadFileAsync.mockImplementation(async (url, file) => {
      file.write('downloaded');
      return file;
    });
    await files.download('https://media.example.com/a.jpg', 'media/a.jpg');
    expect(await readFile('media/a.jpg')).toBe('downloaded');
  });

  test('an interrupted download leaves no file', async () => {
    File.downloadFileAsync.mockImplementation(async (url, file) => {
      file.write('down');
      throw new Error('Connection lost');
    });
    await expect(files.download('https://media.example.com/a.jpg', 'a.jpg')).rejects.toThrow();
    expect(await files.getUri('a.jpg')).toBeNull();
  });

  test.each(['remove', 'removeDirectory'])('%s accepts a missing path', async (methodName) => {
    await expect(files[methodName]('missing')).resolves.toBeUndefined();
  });

  test('the same name can be copied for sharing twice', async () => {
    await files.copyToTemporaryFile(PICKED_URI, 'Plan.pdf');
    expect(await files.copyToTemporaryFile(PICKED_URI, 'Plan.pdf')).toMatch(/\/Plan\.pdf$/);
  });
});

test('sharing passes the type that Android needs to list apps', async () => {
  await sharing.shareFile(PICKED_URI, { mime: 'image/heic', title: 'Photo' });
  expect(shareAsync).toHaveBeenCalledWith(PICKED_URI, {
    mimeType: 'image/heic',
    dialogTitle: 'Photo',
  });
});
