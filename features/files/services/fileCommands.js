import { createMediaKey, MAX_MEDIA_BYTES } from '../../../domain/mediaKeys';
import { createRecord, updateRecord } from '../../../domain/records/changes';
import { formatCount } from '../../../utils/text';
import { UserError } from '../../../utils/UserError';
import { splitFileName } from './fileTypes';
import { shareMedia } from './shareMedia';

// Leaves room for the extension within the 200 characters of a file's `name`.
export const MAX_BASE_NAME_LENGTH = 180;

function joinFileName(baseName, extension) {
  // Cutting through a surrogate pair would leave invalid text.
  const shortName = baseName.slice(0, MAX_BASE_NAME_LENGTH).replace(/[\ud800-\udbff]$/, '');
  return [shortName.trim() || 'File', extension].filter(Boolean).join('.');
}

function saveFiles({ store, media }, project, documents) {
  const uploads = documents.map(({ uri, name, mime, size }) => {
    const { baseName, extension } = splitFileName(name);
    const key = createMediaKey(store.getState(), { projectId: project.id, extension });
    return { key, uri, mime, size, name: joinFileName(baseName, extension) };
  });
  const changes = uploads.map(({ key, name, mime, size }) =>
    createRecord('files', { projectId: project.id, storageKey: key, name, mime, size }),
  );
  const subject =
    uploads.length === 1 ? `“${uploads[0].name}”` : formatCount(uploads.length, 'file');
  return media.commitWithFiles({ label: `Add ${subject}`, changes }, uploads);
}

/** Opens the document picker and adds what is picked. Oversized files are named in a UserError. */
export async function pickAndAddFiles(workspace, project) {
  const documents = await workspace.services.device.documents.pickDocuments();
  const accepted = documents.filter(({ size }) => size <= MAX_MEDIA_BYTES);
  const refused = documents.filter((document) => !accepted.includes(document));
  if (accepted.length > 0) await saveFiles(workspace, project, accepted);
  if (refused.length === 0) return;
  const names = refused.map(({ name }) => `“${name}”`).join(', ');
  throw new UserError(`Files can be up to 100 MB. Too big to add: ${names}.`);
}

/** Keeps the extension, which decides the apps that can open the file. */
export function renameFile({ store }, file, typedName) {
  const { extension } = splitFileName(file.name);
  const typed = splitFileName(typedName);
  const repeatsExtension = typed.extension.toLowerCase() === extension.toLowerCase();
  const name = joinFileName(repeatsExtension ? typed.baseName : typedName, extension);
  return store.commit({
    label: `Rename “${file.name}”`,
    changes: [updateRecord('files', file, { name })],
  });
}

export function shareFile(workspace, { storageKey, mime, name }) {
  return shareMedia(workspace, { storageKey, mime, ...splitFileName(name) });
}

export function retryFileUpload({ media }, file) {
  return media.retryUpload(file.storageKey);
}
