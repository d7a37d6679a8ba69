import isDeepEqual from 'fast-deep-equal';
import { COLLECTIONS, getRecordKey } from '../../domain/collections';
import { applyPatch } from '../../domain/records/mergeRecord';

// The view is what screens read: the cached server records with the outbox applied on top.

/** Returns `partitions` with `updates` applied. An equal record keeps its reference. */
export function updateView(partitions, updates) {
  let nextPartitions = partitions;
  for (const { partitionId, collection, id, record } of updates) {
    if (isDeepEqual(nextPartitions[partitionId][collection]?.[id], record)) continue;
    if (nextPartitions === partitions) nextPartitions = { ...partitions };
    const partition = partitions[partitionId];
    if (nextPartitions[partitionId] === partition) nextPartitions[partitionId] = { ...partition };
    const tables = nextPartitions[partitionId];
    if (tables[collection] === partition[collection])
      tables[collection] = { ...partition[collection] };
    if (record) tables[collection][id] = record;
    else delete tables[collection][id];
  }
  return nextPartitions;
}

/**
 * Computes the view of each record in `references` (`{ partitionId, collection, id }`).
 * Unsent work for a company other than `companyId` stays in the outbox but out of view.
 */
export function resolveRecords({ references, cache, entries, companyId }) {
  const updates = new Map();
  for (const { partitionId, collection, id } of references) {
    const record = cache.getTables(partitionId)[collection]?.[id];
    updates.set(getRecordKey(collection, id), { partitionId, collection, id, record });
  }
  for (const entry of entries) {
    for (const patch of entry.patches) {
      const update = updates.get(getRecordKey(patch.collection, patch.id));
      const isVisible =
        entry.companyId === companyId || COLLECTIONS[patch.collection].readers === 'self';
      if (update && isVisible) update.record = applyPatch(update.record, patch);
    }
  }
  return [...updates.values()];
}

/** Maps the key of each record in `entries` to 'pending' or 'failed'. */
export function indexSyncStates(entries) {
  const syncStates = {};
  for (const entry of entries) {
    for (const patch of entry.patches) {
      const key = getRecordKey(patch.collection, patch.id);
      if (syncStates[key] !== 'failed') syncStates[key] = entry.failure ? 'failed' : 'pending';
    }
  }
  return syncStates;
}
