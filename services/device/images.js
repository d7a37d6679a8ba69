import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const JPEG_QUALITY = 0.8;

const toPickResult = (result) => ({ uris: result?.assets?.map((asset) => asset.uri) ?? [] });

/** Pickers resolve to `{ uris }`, empty when cancelled, plus `deniedPermission` when refused. */
export const images = {
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { uris: [], deniedPermission: 'camera' };
    return toPickResult(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }));
  },

  // The system picker runs outside the app and needs no permission.
  async pickImages({ allowsMultiple = false } = {}) {
    return toPickResult(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: allowsMultiple,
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
    const original = await context.renderAsync();
    const longerSide = original.width >= original.height ? 'width' : 'height';
    const image =
      original[longerSide] > maxSize
        ? await context.resize({ [longerSide]: maxSize }).renderAsync()
        : original;
    try {
      return await image.saveAsync({
        format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
    } finally {
      // Decoded photos take tens of megabytes each, too much to leave to the garbage collector.
      new Set([context, original, image]).forEach((sharedObject) => sharedObject.release());
    }
  },
};
