import {
  selectFeedback,
  selectHandoverItems,
  selectHandoverPhotos,
} from '../../../domain/handover';
import { selectMemberName } from '../../../domain/members';
import { selectCompany, selectRecords } from '../../../domain/records/selectors';
import { selectNewestUpdate } from '../../../domain/statusUpdates';
import { getFormatters } from '../../../hooks/useFormatters';
import { chunkItems, sortItems } from '../../../utils/collections';
import { getCurrentDate, toDateString } from '../../../utils/dates';
import { createDocument, readMediaDataUrl } from '../../documents/services/documentCommands';
import { HANDOVER_CSS, renderHandover } from './renderHandover';

const CONCURRENT_READ_COUNT = 6;

/** Who finished a task or checklist item and on which date, or null while it is not done. */
function selectCompletion(state, record) {
  const update = selectNewestUpdate(state, record);
  if (update?.status !== 'done') return null;
  return { name: selectMemberName(state, update.ownerId), date: toDateString(update.changedAt) };
}

function selectRecordSections(state, projectId) {
  const addCompletion = (record) => ({ ...record, completion: selectCompletion(state, record) });
  return {
    doneTasks: sortItems(selectRecords(state, 'tasks', projectId), (task) => task.position)
      .map(addCompletion)
      .filter((task) => task.completion),
    items: selectHandoverItems(state, projectId).map(addCompletion),
    permits: sortItems(selectRecords(state, 'permits', projectId), (permit) => permit.createdAt),
  };
}

// Thumbnails are sharp enough at three across, and 60 full-size photos would exhaust memory.
async function readThumbnails(workspace, photos) {
  const readThumbnail = async ({ caption, thumbnailKey }) => ({
    caption,
    url: await readMediaDataUrl(workspace, thumbnailKey),
  });
  const thumbnails = [];
  for (const chunk of chunkItems(photos, CONCURRENT_READ_COUNT))
    thumbnails.push(...(await Promise.all(chunk.map(readThumbnail))));
  return thumbnails;
}

/** The client's part of the feedback record. Review notes must never reach the document. */
async function readSignOff(workspace, feedback) {
  if (!feedback?.storageKey) return null;
  const { signerName, signedDate, storageKey } = feedback;
  return { signerName, signedDate, url: await readMediaDataUrl(workspace, storageKey) };
}

/** A result of `createDocument`, plus `missingPhotoCount` and `isSignatureMissing` when offline. */
export async function createHandoverDocument(workspace, project) {
  const state = workspace.store.getState();
  const formatters = getFormatters(workspace.services.device.locale);
  const formatDate = (date) => formatters.formatDate(date, 'medium');
  const thumbnails = await readThumbnails(workspace, selectHandoverPhotos(state, project.id));
  const photos = thumbnails.filter((thumbnail) => thumbnail.url);
  const signOff = await readSignOff(workspace, selectFeedback(state, project.id));
  const handoverDate = formatDate(signOff?.signedDate ?? getCurrentDate());

  const document = await createDocument(workspace, {
    company: selectCompany(state),
    title: 'Handover',
    reference: project.title,
    subtitle: handoverDate,
    details: [
      { label: 'Client', lines: [project.clientName, project.clientPhone, project.clientEmail] },
      { label: 'Site', lines: [project.address || project.title] },
      { label: 'Work started', lines: [formatDate(project.startDate)] },
    ],
    body: renderHandover(
      { ...selectRecordSections(state, project.id), photos, signOff },
      formatDate,
    ),
    css: HANDOVER_CSS,
    fileName: `Handover ${project.title}`,
  });
  return {
    ...document,
    missingPhotoCount: thumbnails.length - photos.length,
    isSignatureMissing: Boolean(signOff) && !signOff.url,
  };
}
