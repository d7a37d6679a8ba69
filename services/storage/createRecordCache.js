import { COLLECTIONS } from '../../domain/collections';
import { groupItems } from '../../utils/collections';
import { mergeChunks, updateChunks } from './chunks';
import { copyTable } from './copyTable';
import { createChunkStorage } from './createChunkStorage';
import { listKeySuffixes } from './createUserStorage';

const LAUNCH_PREFIX = 'launch:';

function isNeededAtLaunch(tables) {
  return Object.keys(tables).some((collection) => {
    const isRecordNeeded = COLLECTIONS[collection].isNeededAtLaunch;
    return isRecordNeeded && Object.values(tables[collection]).some(isRecordNeeded);
  });
}

function applyUpdates(tables, updates) {
  const nextTables = { ...tables };
  for (const { collection, id, record } of updates) {
    if (nextTables[collection] === tables[collection])
      nextTables[collection] = copyTable(tables[collection]);
    if (record) nextTables[collection][id] = record;
    else delete nextTables[collection][id];
  }
  return nextTables;
}

/**
 * The persisted copy of the server's records, and the cursors that say how current it is.
 * It holds no unsent work, so anything unreadable can be fetched again. Calls must not overlap.
 */
export async function createRecordCache({ storage, storedKeys, onChunkLoss }) {
  const chunkStorage = await createChunkStorage({ storage, storedKeys, onChunkLoss });
  const launchPartitionIds = new Set(listKeySuffixes(storedKeys, LAUNCH_PREFIX));
  const partitions = new Map();

  async function readPartitions(partitionIds, possibleChunks) {
    for (const [id, chunks] of await chunkStorage.readChunks(partitionIds, possibleChunks)) {
      partitions.set(id, { chunks, tables: mergeChunks(chunks) });
    }
  }

  async function loadPartitions(partitionIds) {
    const missingIds = [...new Set(partitionIds)].filter((id) => !partitions.has(id));
    if (missingIds.length > 0) await readPartitions(missingIds);
  }

  async function addLaunchMarkers(partitionIds) {
    const addedIds = partitionIds.filter((id) => !launchPartitionIds.has(id));
    await storage.writeTexts(addedIds.map((id) => [LAUNCH_PREFIX + id, 'true']));
    addedIds.forEach((id) => launchPartitionIds.add(id));
  }

  async function removeLaunchMarkers(partitionIds) {
    const removedIds = partitionIds.filter((id) => launchPartitionIds.has(id));
    removedIds.forEach((id) => launchPartitionIds.delete(id));
    await storage.removeKeys(removedIds.map((id) => LAUNCH_PREFIX + id));
  }

  function planPartitionUpdate([id, updates]) {
    const { chunks, tables } = partitions.get(id);
    const nextTables = applyUpdates(tables, updates);
    return {
      id,
      tables: nextTables,
      hasMarker: isNeededAtLaunch(nextTables),
      ...updateChunks(chunks, updates),
    };
  }

  /** Saves `{ partitionId, collection, id, record }` updates to loaded partitions. */
  async function saveRecords(updates) {
    const plans = [...groupItems(updates, (update) => update.partitionId)].map(planPartitionUpdate);
    const listIds = (isIncluded) => plans.filter(isIncluded).map((plan) => plan.id);
    const listChunks = (name) =>
      plans.flatMap((plan) => plan[name].map((chunk) => ({ ...chunk, partitionId: plan.id })));

    await addLaunchMarkers(listIds((plan) => plan.hasMarker));
    try {
      await chunkStorage.writeChunks(listChunks('appended'));
      await chunkStorage.writeChunks(listChunks('rewritten'));
    } catch (error) {
      // Some chunks may have been written, and the next save must start from what is on disk.
      await readPartitions(
        listIds(Boolean),
        listChunks('appended').concat(listChunks('rewritten')),
      );
      throw error;
    }
    for (const { id, chunks, tables } of plans) partitions.set(id, { chunks, tables });
    await removeLaunchMarkers(listIds((plan) => !plan.hasMarker));
  }

  async function removePartitions(partitionIds) {
    await chunkStorage.removeChunks(partitionIds);
    for (const id of partitionIds) partitions.set(id, { chunks: [], tables: {} });
    await removeLaunchMarkers(partitionIds);
  }

  return {
    loadPartitions,
    saveRecords,
    removePartitions,
    saveCursors: chunkStorage.saveCursors,
    getCursors: chunkStorage.getCursors,
    /** Undefined until the partition is loaded. */
    getTables: (partitionId) => partitions.get(partitionId)?.tables,
    listLaunchPartitionIds: () => [...launchPartitionIds],
    listStoredPartitionIds: chunkStorage.listPartitionIds,
  };
}
