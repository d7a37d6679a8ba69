import { getMediaProjectId } from '../../domain/mediaKeys';
import { selectTable, selectUser } from '../../domain/records/selectors';
import { listKeySuffixes, StorageWriteError } from '../storage/createUserStorage';

const DIRECTORY_PREFIX = 'mediaDirectory:';
// A key's directory holds one author's files in one project.
const getDirectory = (key) => key.slice(0, key.lastIndexOf('/'));

function selectCanReadDirectory(state, directory) {
  if (!directory.startsWith(`companies/${selectUser(state)?.companyId}/`)) return false;
  const projectId = getMediaProjectId(directory);
  const project = selectTable(state, 'projects')[projectId];
  return !projectId || (Boolean(project) && !project.purged);
}

/** One user's media files in the document directory, by media key. */
export function createMediaFiles({ uid, files, storage, storedKeys }) {
  const rootDirectory = `media/${uid}`;
  const getPath = (key) => `${rootDirectory}/${key}`;
  const directories = new Set(listKeySuffixes(storedKeys, DIRECTORY_PREFIX));

  async function registerDirectory(key) {
    const directory = getDirectory(key);
    if (directories.has(directory)) return;
    await storage.writeValue(DIRECTORY_PREFIX + directory, true);
    directories.add(directory);
  }

  async function importFile(key, sourceUri) {
    await registerDirectory(key);
    await files.importFile(sourceUri, getPath(key)).catch((error) => {
      throw new StorageWriteError(error);
    });
  }

  async function downloadFile(key, url) {
    await registerDirectory(key);
    await files.download(url, getPath(key));
  }

  /** Deletes the files of purged and unassigned projects and of left companies, except `keptKeys`. */
  async function removeInaccessibleFiles(state, keptKeys) {
    const keptDirectories = new Set(keptKeys.map(getDirectory));
    const removedDirectories = [...directories].filter(
      (directory) => !keptDirectories.has(directory) && !selectCanReadDirectory(state, directory),
    );
    removedDirectories.forEach((directory) => directories.delete(directory));
    await Promise.all(removedDirectories.map((path) => files.removeDirectory(getPath(path))));
    await storage.removeKeys(removedDirectories.map((directory) => DIRECTORY_PREFIX + directory));
  }

  return {
    importFile,
    downloadFile,
    removeInaccessibleFiles,
    getUri: (key) => files.getUri(getPath(key)),
    removeFile: (key) => files.remove(getPath(key)),
    removeAllFiles: () => files.removeDirectory(rootDirectory),
  };
}
