import { isStoredObject } from '../../../services/storage/createUserStorage';

// Android may destroy the app while the picker is open, so the pick's target is saved first.
const TARGET_KEY = 'imageTarget';

/**
 * Opens `source`, 'camera' or 'library', and resolves to the adapter's pick result. `target` is
 * `{ collection, projectId }`, which `takeInterruptedPick` returns after a restart.
 */
export async function pickImages({ storage, services }, { source, allowsMultiple, target }) {
  const { images } = services.device;
  await storage.writeValue(TARGET_KEY, target);
  try {
    return await (source === 'camera' ? images.takePhoto() : images.pickImages({ allowsMultiple }));
  } finally {
    await storage.removeKeys([TARGET_KEY]);
  }
}

/** Resolves to `{ target, pick }` once after an interrupted pick, otherwise to null. */
export async function takeInterruptedPick({ storage, services }) {
  const target = await storage.readValue(TARGET_KEY);
  if (target === null) return null;
  await storage.removeKeys([TARGET_KEY]);
  const pick = await services.device.images.getInterruptedPick();
  return isStoredObject(target) && pick.uris.length > 0 ? { target, pick } : null;
}
