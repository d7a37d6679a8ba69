import { createMediaKey } from '../../../domain/mediaKeys';
import { createRecord, updateRecord } from '../../../domain/records/changes';
import { toDateString } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';
import { UserError } from '../../../utils/UserError';
import { shareMedia } from '../../files/services/shareMedia';

const IMAGE_MAX_SIZE = 2048;
const THUMBNAIL_MAX_SIZE = 480;
const MIME = 'image/jpeg';

async function resizePhoto(images, uri) {
  const image = await images.resizeImage(uri, { maxSize: IMAGE_MAX_SIZE });
  const thumbnail = await images.resizeImage(image.uri, { maxSize: THUMBNAIL_MAX_SIZE });
  return { image, thumbnail };
}

function savePhoto({ store, media }, project, { image, thumbnail, takenAt }) {
  const createKey = () =>
    createMediaKey(store.getState(), { projectId: project.id, extension: 'jpg' });
  const fields = {
    projectId: project.id,
    storageKey: createKey(),
    thumbnailKey: createKey(),
    takenAt,
  };
  // The thumbnail is queued first, because on a weak signal it is the one that gets through.
  return media.commitWithFiles(
    { label: `Add photo to “${project.title}”`, changes: [createRecord('photos', fields)] },
    [
      { key: fields.thumbnailKey, uri: thumbnail.uri, mime: MIME },
      { key: fields.storageKey, uri: image.uri, mime: MIME },
    ],
  );
}

/**
 * Adds the images of a pick result. Each is its own commit, so it shows as soon as it is ready and
 * an unreadable one loses none of the others.
 */
export async function addPhotos(workspace, project, { uris, captureTimes = {} }) {
  let unreadableCount = 0;
  for (const uri of uris) {
    const [{ value }] = await Promise.allSettled([
      resizePhoto(workspace.services.device.images, uri),
    ]);
    if (value) {
      await savePhoto(workspace, project, { ...value, takenAt: captureTimes[uri] ?? Date.now() });
    } else {
      unreadableCount += 1;
    }
  }
  if (unreadableCount === 0) return;
  const outcome =
    unreadableCount < uris.length ? 'The rest were added.' : 'Check the phone’s free storage.';
  throw new UserError(`${formatCount(unreadableCount, 'photo')} couldn’t be read. ${outcome}`);
}

export function updatePhoto({ store }, photo, fields) {
  return store.commit({
    label: 'Edit photo caption',
    changes: [updateRecord('photos', photo, fields)],
  });
}

export async function retryPhotoUpload({ media }, photo) {
  await media.retryUpload(photo.thumbnailKey);
  await media.retryUpload(photo.storageKey);
}

export function sharePhoto(workspace, project, photo) {
  return shareMedia(workspace, {
    storageKey: photo.storageKey,
    mime: MIME,
    baseName: photo.caption || `${project.title} ${toDateString(photo.takenAt)}`,
    extension: 'jpg',
  });
}
