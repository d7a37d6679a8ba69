import { createLocalWorkspace } from './createLocalWorkspace';
import { createHeadlessDevice } from './device/createHeadlessDevice';

/** A `createLocalWorkspace` whose `readSharedFile()` returns the last shared `{ uri, bytes }`. */
export async function createSharingWorkspace(options) {
  const device = { ...createHeadlessDevice(), sharing: { shareFile: jest.fn() } };
  function readSharedFile() {
    const [uri] = device.sharing.shareFile.mock.lastCall;
    return { uri, bytes: device.files.contents.get(uri) };
  }
  return { ...(await createLocalWorkspace({ device, ...options })), readSharedFile };
}
