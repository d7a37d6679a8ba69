import { COLLECTIONS } from '../../domain/collections';
import { groupItems } from '../../utils/collections';
import { mergeChunks, updateChunks } from './chunks';
import { UNREADABLE } from './createUserStorage';

const CURSORS_KEY = 'cursors';
const LAUNCH_PREFIX = 'launch:';
const CHUNK_PREFIX = 'records:';
const getChunkKey = (partitionId, index) => `${CHUNK_PREFIX}${partitionId}:${index}`;

function needsLaunchMarker(tables) {
  return Object.keys(tables).some((collection) => {
    const { isNeededAtLaunch } = COLLECTIONS[collection];
    return isNeededAtLaunch && Object.values(tables[collection]).some(isNeededAtLaunch);
  });
}

/**
 * The persisted copy of the server's records, and the cursors that say how current it is.
 * It holds no unsent work, so anything unreadable can be fetched again. Calls must not overlap.
 */
export async function createRecordCache({ storage, storedKeys, onUnreadable }) {
  const chunkCounts = new Map();
  const launchPartitionIds = new Set();
  for (const key of storedKeys) {
    if (key.startsWith(CHUNK_PREFIX)) {
      const [, partitionId, index] = key.split(':');
      chunkCounts.set(partitionId, Math.max(chunkCounts.get(partitionId) ?? 0, Number(index) + 1));
    } else if (key.startsWith(LAUNCH_PREFIX)) {
      launchPartitionIds.add(key.slice(LAUNCH_PREFIX.length));
    }
  }

  const partitions = new Map();
  const storedCursors = await storage.readValue(CURSORS_KEY);
  let cursors = storedCursors === UNREADABLE ? {} : (storedCursors ?? {});

  async function saveCursors(nextCursors) {
    await storage.writeValue(CURSORS_KEY, nextCursors);
    cursors = nextCursors;
  }

  function listChunkKeys(partitionId) {
    const length = chunkCounts.get(partitionId) ?? 0;
    return Array.from({ length }, (_, index) => getChunkKey(partitionId, index));
  }

  async function loadPartitions(partitionIds) {
    const missingIds = [...new Set(partitionIds)].filter((id) => !partitions.has(id));
    const keys = missingIds.flatMap(listChunkKeys);
    const values = await storage.readValues(keys);
    const unreadableKeys = keys.filter((_, index) => values[index] === UNREADABLE);
    if (unreadableKeys.length > 0) {
      // Cursors go first: an interruption must not leave them ahead of the records.
      await storage.removeKeys([CURSORS_KEY]);
      cursors = {};
      onUnreadable();
      await storage.removeKeys(unreadableKeys);
    }
    for (const id of missingIds) {
      const chunks = values
        .splice(0, chunkCounts.get(id) ?? 0)
        .map((value) => (value === UNREADABLE || value === null ? {} : value));
      partitions.set(id, { chunks, tables: mergeChunks(chunks) });
    }
  }

  function applyUpdates(tables, updates) {
    const nextTables = { ...tables };
    for (const { collection, id, record } of updates) {
      if (nextTables[collection] === tables[collection])
        nextTables[collection] = { ...tables[collection] };
      if (record) nextTables[collection][id] = record;
      else delete nextTables[collection][id];
    }
    return nextTables;
  }

  /** Saves `{ partitionId, collection, id, record }` updates to loaded partitions. */
  async function saveRecords(updates) {
    const plans = [...groupItems(updates, (update) => update.partitionId)].map(
      ([id, partitionUpdates]) => {
        const tables = applyUpdates(partitions.get(id).tables, partitionUpdates);
        const chunkPlan = updateChunks(partitions.get(id).chunks, partitionUpdates);
        return { id, tables, hasMarker: needsLaunchMarker(tables), ...chunkPlan };
      },
    );
    const listPairs = (name) =>
      plans.flatMap((plan) =>
        plan[name].map(([index, text]) => [getChunkKey(plan.id, index), text]),
      );
    const listMarkerKeys = (hasMarker) =>
      plans
        .filter(
          (plan) => plan.hasMarker === hasMarker && launchPartitionIds.has(plan.id) !== hasMarker,
        )
        .map((plan) => LAUNCH_PREFIX + plan.id);

    await storage.writeTexts([
      ...listMarkerKeys(true).map((key) => [key, 'true']),
      ...listPairs('appended'),
    ]);
    await storage.writeTexts(listPairs('rewritten'));
    await storage.removeKeys(listMarkerKeys(false));

    for (const { id, chunks, tables, hasMarker } of plans) {
      partitions.set(id, { chunks, tables });
      chunkCounts.set(id, chunks.length);
      if (hasMarker) launchPartitionIds.add(id);
      else launchPartitionIds.delete(id);
    }
  }

  async function removePartitions(partitionIds) {
    await storage.removeKeys(
      partitionIds.flatMap((id) => [...listChunkKeys(id), LAUNCH_PREFIX + id]),
    );
    for (const id of partitionIds) {
      chunkCounts.delete(id);
      launchPartitionIds.delete(id);
      partitions.set(id, { chunks: [], tables: {} });
    }
  }

  return {
    loadPartitions,
    saveRecords,
    removePartitions,
    saveCursors,
    getCursors: () => cursors,
    /** Undefined until the partition is loaded. */
    getTables: (partitionId) => partitions.get(partitionId)?.tables,
    listLaunchPartitionIds: () => [...launchPartitionIds],
    listStoredPartitionIds: () => [...chunkCounts.keys()],
  };
}
