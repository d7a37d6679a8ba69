import { isStoredObject, listKeySuffixes, UNREADABLE } from './createUserStorage';

const CURSORS_KEY = 'cursors';
const CHUNK_PREFIX = 'records:';
const getChunkKey = (partitionId, index) => `${CHUNK_PREFIX}${partitionId}:${index}`;

/**
 * Stores chunks and the cursors that describe them. A cursor promises that every older record is in
 * some chunk, so losing a chunk resets the cursors and calls `onChunkLoss`. Calls must not overlap.
 */
export async function createChunkStorage({ storage, storedKeys, onChunkLoss }) {
  // The indexes on disk by partition id. An interrupted write can leave a gap.
  const storedIndexes = new Map();
  let storedCount = 0;
  let cursors = {};

  const getIndexes = (partitionId) => storedIndexes.get(partitionId) ?? [];

  function setIndexes(partitionId, indexes) {
    storedCount += indexes.length - getIndexes(partitionId).length;
    if (indexes.length > 0) storedIndexes.set(partitionId, indexes);
    else storedIndexes.delete(partitionId);
  }

  function addIndex(partitionId, index) {
    if (!getIndexes(partitionId).includes(index))
      setIndexes(partitionId, getIndexes(partitionId).concat(index));
  }

  /** The count lets the next launch notice a chunk whose key has disappeared. */
  async function saveCursors(nextCursors, chunkCount = storedCount) {
    await storage.writeValue(CURSORS_KEY, { cursors: nextCursors, chunkCount });
    cursors = nextCursors;
  }

  async function handleChunkLoss() {
    await storage.removeKeys([CURSORS_KEY]);
    cursors = {};
    onChunkLoss();
  }

  /**
   * Resolves to a Map of chunk lists by partition id. `possibleChunks` (`{ partitionId, index }`)
   * are those of a failed write, which may or may not exist.
   */
  async function readChunks(partitionIds, possibleChunks = []) {
    const knownChunks = partitionIds.flatMap((partitionId) =>
      getIndexes(partitionId).map((index) => ({ partitionId, index, isExpected: true })),
    );
    const references = [...knownChunks, ...possibleChunks];
    const keys = references.map(({ partitionId, index }) => getChunkKey(partitionId, index));
    const values = await storage.readValues(keys);
    const lostKeys = keys.filter((_, position) =>
      references[position].isExpected
        ? !isStoredObject(values[position])
        : values[position] === UNREADABLE,
    );
    if (lostKeys.length > 0) {
      // Cursors go first: an interruption must not leave them ahead of the records.
      await handleChunkLoss();
      await storage.removeKeys(lostKeys);
    }

    const chunksById = new Map(partitionIds.map((id) => [id, []]));
    partitionIds.forEach((id) => setIndexes(id, []));
    references.forEach(({ partitionId, index }, position) => {
      if (!isStoredObject(values[position])) return;
      const chunks = chunksById.get(partitionId);
      while (chunks.length < index) chunks.push({});
      chunks[index] = values[position];
      addIndex(partitionId, index);
    });
    return chunksById;
  }

  /** Writes `{ partitionId, index, text }` chunks, not atomically. */
  async function writeChunks(chunks) {
    await storage.writeTexts(
      chunks.map(({ partitionId, index, text }) => [getChunkKey(partitionId, index), text]),
    );
    chunks.forEach(({ partitionId, index }) => addIndex(partitionId, index));
  }

  async function removeChunks(partitionIds) {
    const keys = partitionIds.flatMap((id) =>
      getIndexes(id).map((index) => getChunkKey(id, index)),
    );
    if (keys.length === 0) return;
    await saveCursors(cursors, storedCount - keys.length);
    await storage.removeKeys(keys);
    partitionIds.forEach((id) => setIndexes(id, []));
  }

  for (const suffix of listKeySuffixes(storedKeys, CHUNK_PREFIX)) {
    const separatorIndex = suffix.lastIndexOf(':');
    addIndex(suffix.slice(0, separatorIndex), Number(suffix.slice(separatorIndex + 1)));
  }
  const stored = await storage.readValue(CURSORS_KEY);
  if (stored?.chunkCount > storedCount) await handleChunkLoss();
  else cursors = stored?.cursors ?? {};

  return {
    readChunks,
    writeChunks,
    removeChunks,
    saveCursors,
    getCursors: () => cursors,
    listPartitionIds: () => [...storedIndexes.keys()],
  };
}
