import {
  createHandoverStartChanges,
  selectCandidatePhotos,
  selectHandoverPhotos,
} from '../../../domain/handover';
import { createMediaKey } from '../../../domain/mediaKeys';
import { createRecord } from '../../../domain/records/changes';
import { UserError } from '../../../utils/UserError';

export const MAX_HANDOVER_PHOTO_COUNT = 60;

/** Creates the project's one feedback record, or updates `fields` of it. */
const createFeedbackChange = (project, fields) =>
  createRecord('feedback', { id: project.id, projectId: project.id, ...fields });

export function startHandoverChecklist({ store }, project) {
  return store.commit((state) => ({
    label: `Start the handover of “${project.title}”`,
    changes: createHandoverStartChanges(state, project.id),
  }));
}

export function saveClientFeedback({ store }, project, fields) {
  return store.commit({
    label: `Save client feedback on “${project.title}”`,
    changes: [createFeedbackChange(project, fields)],
  });
}

export function saveReviewNotes({ store }, project, fields) {
  return store.commit({
    label: `Save review notes on “${project.title}”`,
    changes: [createFeedbackChange(project, fields)],
  });
}

/** `signature` is a PNG in base64. It replaces any earlier sign-off. */
export async function saveSignOff(workspace, project, { signerName, signedDate, signature }) {
  const { store, media, services } = workspace;
  const uri = await services.device.files.writeTemporaryFile('signature.png', signature, 'base64');
  const key = createMediaKey(store.getState(), { projectId: project.id, extension: 'png' });
  const fields = { signerName, signedDate, storageKey: key, uploadState: 'pending' };
  await media.commitWithFiles(
    {
      label: `Save ${signerName}’s sign-off on “${project.title}”`,
      changes: [createFeedbackChange(project, fields)],
    },
    [{ key, uri, mime: 'image/png' }],
  );
}

function commitPhotoChoice({ store }, project, choosePhotos) {
  return store.commit((state) => {
    const photoIds = choosePhotos(state).map((photo) => photo.id);
    if (photoIds.length > MAX_HANDOVER_PHOTO_COUNT)
      throw new UserError(`A handover holds ${MAX_HANDOVER_PHOTO_COUNT} photos. Untick one first.`);
    return {
      label: `Choose handover photos for “${project.title}”`,
      changes: [createFeedbackChange(project, { photoIds })],
    };
  });
}

export function toggleHandoverPhoto(workspace, project, photo) {
  return commitPhotoChoice(workspace, project, (state) => {
    const photos = selectHandoverPhotos(state, project.id);
    const otherPhotos = photos.filter(({ id }) => id !== photo.id);
    return otherPhotos.length < photos.length ? otherPhotos : [...photos, photo];
  });
}

/** Chooses as many as fit. The latest ones show the finished work. */
export function chooseLatestHandoverPhotos(workspace, project) {
  return commitPhotoChoice(workspace, project, (state) =>
    selectCandidatePhotos(state, project.id).slice(-MAX_HANDOVER_PHOTO_COUNT),
  );
}

export function clearHandoverPhotos(workspace, project) {
  return commitPhotoChoice(workspace, project, () => []);
}
