import isDeepEqual from 'fast-deep-equal';
import { COLLECTIONS, getRecordKey } from '../../domain/collections';
import { applyPatch } from '../../domain/records/mergeRecord';
import { copyTable } from './copyTable';

// The view is what screens read: the cached server records with the outbox applied on top.

/** Returns `partitions` with `updates` applied. An equal record keeps its reference. */
export function updateView(partitions, updates) {
  let nextPartitions = partitions;
  for (const { partitionId, collection, id, record } of updates) {
    if (isDeepEqual(nextPartitions[partitionId][collection]?.[id], record)) continue;
    if (nextPartitions === partitions) nextPartitions = copyTable(partitions);
    const partition = partitions[partitionId];
    if (nextPartitions[partitionId] === partition) nextPartitions[partitionId] = { ...partition };
    const tables = nextPartitions[partitionId];
    if (tables[collection] === partition[collection])
      tables[collection] = copyTable(partition[collection]);
    if (record) tables[collection][id] = record;
    else delete tables[collection][id];
  }
  return nextPartitions;
}

/** Work for a company that the user has left stays in the outbox, but out of the view. */
function isPatchVisible({ patch, companyId }, currentCompanyId) {
  return companyId === currentCompanyId || COLLECTIONS[patch.collection].readers === 'self';
}

/** Computes the view of each record in `references` (`{ partitionId, collection, id }`). */
export function resolveRecords({ references, cache, outbox, companyId }) {
  const updates = new Map();
  for (const { partitionId, collection, id } of references) {
    const key = getRecordKey(collection, id);
    if (updates.has(key)) continue;
    let record = cache.getTables(partitionId)[collection]?.[id];
    for (const item of outbox.listRecordPatches(key)) {
      if (isPatchVisible(item, companyId)) record = applyPatch(record, item.patch);
    }
    updates.set(key, { partitionId, collection, id, record });
  }
  return [...updates.values()];
}

/** The cache updates that result from the server accepting `entries`. */
export function listConfirmedUpdates({ entries, cache, companyId }) {
  const updates = new Map();
  for (const entry of entries) {
    for (const patch of entry.patches) {
      if (!isPatchVisible({ patch, companyId: entry.companyId }, companyId)) continue;
      const { partitionId, collection, id, path } = patch;
      const stored = updates.get(path)?.record ?? cache.getTables(partitionId)[collection]?.[id];
      const merged = applyPatch(stored, patch);
      if (merged === stored) continue;
      // The listener delivers the real server time; 0 marks the record as confirmed until then.
      updates.set(path, { partitionId, collection, id, record: { serverUpdatedAt: 0, ...merged } });
    }
  }
  return [...updates.values()];
}
