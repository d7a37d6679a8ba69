import { UNREADABLE } from '../../../services/storage/createUserStorage';

// Android may destroy the app while the picker is open, so the photos' project is saved first.
const TARGET_KEY = 'photoTarget';

/**
 * Opens `source`, 'camera' or 'library', and resolves to the adapter's pick result. With
 * `photoProjectId`, `takeInterruptedPick` can recover the result after a restart.
 */
export async function pickImages(workspace, { source, allowsMultiple, photoProjectId }) {
  const { storage, services } = workspace;
  const { images } = services.device;
  if (photoProjectId) await storage.writeValue(TARGET_KEY, photoProjectId);
  try {
    return await (source === 'camera' ? images.takePhoto() : images.pickImages({ allowsMultiple }));
  } finally {
    await storage.removeKeys([TARGET_KEY]);
  }
}

/** Resolves to `{ projectId, pick }` once after an interrupted photo pick, otherwise to null. */
export async function takeInterruptedPick({ storage, services }) {
  const projectId = await storage.readValue(TARGET_KEY);
  if (projectId === null) return null;
  await storage.removeKeys([TARGET_KEY]);
  const pick = await services.device.images.getInterruptedPick();
  return projectId !== UNREADABLE && pick.uris.length > 0 ? { projectId, pick } : null;
}
