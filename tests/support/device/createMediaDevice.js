import { createHeadlessDevice } from './createHeadlessDevice';

/** A headless device plus the pickers and the share sheet as Jest mocks. A pick is one image. */
export function createMediaDevice(options) {
  const device = createHeadlessDevice(options);
  const { files } = device;
  const pickImage = async () => ({
    uris: [await files.writeTemporaryFile('picked.jpg', 'image bytes')],
  });
  return {
    ...device,
    documents: { pickDocuments: jest.fn(async () => []) },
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
    sharing: { shareFile: jest.fn(), shareText: jest.fn() },
  };
}
