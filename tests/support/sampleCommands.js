import { createMediaKey } from '../../domain/mediaKeys';
import { createRecord, updateRecord } from '../../domain/records/changes';
import { selectRecord } from '../../domain/records/selectors';

// Minimal commands for tests of the store and sync, which must not depend on a feature.

async function commitChange(store, label, change) {
  await store.commit({ label, changes: [change] });
  return selectRecord(store.getState(), change.collection, change.id, change.projectId);
}

/** Resolves to the new task. */
export function commitTask({ store }, projectId, title = 'Chase walls') {
  const change = createRecord('tasks', { projectId, title, position: 1 });
  return commitChange(store, `Add task “${title}”`, change);
}

/** Resolves to the new project. */
export function commitProject({ store }, title = 'Loft lighting') {
  const fields = { lat: 51, lng: -2, clientId: 'c', clientName: 'Pat', startDate: '2027-01-11' };
  return commitChange(
    store,
    `Add project “${title}”`,
    createRecord('projects', { title, ...fields }),
  );
}

export function commitUpdate({ store }, collection, record, fields) {
  return commitChange(store, 'Edit', updateRecord(collection, record, fields));
}

/** Adds a photo and its thumbnail from the cache directory. Resolves to the record. */
export async function commitPhoto({ store, media, services }, projectId) {
  const createFile = async (content) => ({
    key: createMediaKey(store.getState(), { projectId, extension: 'jpg' }),
    uri: await services.device.files.writeTemporaryFile('picked.jpg', content),
    mime: 'image/jpeg',
  });
  const [image, thumbnail] = [await createFile('image'), await createFile('thumbnail')];
  const fields = { projectId, storageKey: image.key, thumbnailKey: thumbnail.key, takenAt: 1 };
  const change = createRecord('photos', fields);
  await media.commitWithFiles({ label: 'Add photo', changes: [change] }, [image, thumbnail]);
  return selectRecord(store.getState(), 'photos', change.id, projectId);
}
