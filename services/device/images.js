import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const JPEG_QUALITY = 0.8;

/** Parses EXIF's zoneless "2027:01:08 14:05:30" in the device zone. NaN when absent or malformed. */
function parseCaptureTime(exif) {
  const [year, month, day, hours, minutes, seconds] =
    exif?.DateTimeOriginal?.split(/[: ]/).map(Number) ?? [];
  return year >= 1971 ? new Date(year, month - 1, day, hours, minutes, seconds).getTime() : NaN;
}

function toPickResult(result) {
  const assets = result?.assets ?? [];
  const captureTimes = assets
    .map(({ uri, exif }) => [uri, parseCaptureTime(exif)])
    .filter(([, time]) => time <= Date.now());
  return { uris: assets.map(({ uri }) => uri), captureTimes: Object.fromEntries(captureTimes) };
}

/**
 * Pickers resolve to `{ uris }`, empty when cancelled, plus `deniedPermission` when refused.
 * `captureTimes` has epoch milliseconds by URI, for library photos that say when they were taken.
 */
export const images = {
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { uris: [], deniedPermission: 'camera' };
    try {
      return toPickResult(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }));
    } catch (error) {
      // Before Android 10, launching the camera also asks for access to stored photos.
      if (error.code !== 'ERR_USER_REJECTED_PERMISSIONS') throw error;
      return { uris: [], deniedPermission: 'photos' };
    }
  },

  // The system picker runs outside the app and needs no permission.
  async pickImages({ allowsMultiple = false } = {}) {
    return toPickResult(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: allowsMultiple,
        exif: true,
      }),
    );
  },

  /** What was picked before Android destroyed the app to free memory. */
  getInterruptedPick: async () => toPickResult(await ImagePicker.getPendingResultAsync()),

  /**
   * Re-encodes `uri` with its longer side at most `maxSize` pixels, which also applies the EXIF
   * orientation, converts HEIC and drops GPS tags. Resolves to `{ uri, width, height }`.
   */
  async resizeImage(uri, { maxSize, format = 'jpeg' }) {
    const context = ImageManipulator.manipulate(uri);
    const sharedObjects = [context];
    async function renderImage() {
      const image = await context.renderAsync();
      sharedObjects.push(image);
      return image;
    }

    try {
      let image = await renderImage();
      const longerSide = image.width >= image.height ? 'width' : 'height';
      if (image[longerSide] > maxSize) {
        context.resize({ [longerSide]: maxSize });
        image = await renderImage();
      }
      return await image.saveAsync({
        format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
    } finally {
      // Decoded photos take tens of megabytes each, too much to leave to the garbage collector.
      sharedObjects.forEach((sharedObject) => sharedObject.release());
    }
  },
};
