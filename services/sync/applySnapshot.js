import { COLLECTIONS, COMPANY_PARTITION, getPartitionId } from '../../domain/collections';
import { mergeServerRecord } from '../../domain/records/mergeRecord';

function listTableRemovals(cache, partitionId, isRemoved) {
  return Object.entries(cache.getTables(partitionId)).flatMap(([collection, table]) =>
    isRemoved(COLLECTIONS[collection])
      ? Object.keys(table).map((id) => ({ partitionId, collection, id }))
      : [],
  );
}

// Each removal resets cursors first, so an interruption causes a refetch and never a gap.

/** Drops the children of projects that the user was taken off. Their own time entries stay. */
async function dropUnassignedProjects(cache, projectIds) {
  const isKept = ([key]) => !projectIds.includes(key.split('@')[1]);
  await cache.saveCursors(Object.fromEntries(Object.entries(cache.getCursors()).filter(isKept)));
  await cache.loadPartitions(projectIds);
  const removals = projectIds.flatMap((id) =>
    listTableRemovals(cache, id, ({ readers }) => readers !== 'author'),
  );
  await cache.saveRecords(removals);
}

/** Drops everything of the company that the user has left. Returns the emptied partition ids. */
async function dropCompany(cache) {
  await cache.saveCursors({});
  const projectIds = cache.listStoredPartitionIds().filter((id) => id !== COMPANY_PARTITION);
  await cache.removePartitions(projectIds);
  await cache.saveRecords(
    listTableRemovals(cache, COMPANY_PARTITION, ({ readers }) => readers !== 'self'),
  );
  return projectIds;
}

/** Removes what a snapshot makes obsolete. Returns the ids of the partitions that it reset. */
async function dropObsoleteRecords(cache, { collection, records }, removedIds) {
  if (collection === 'projects') {
    const purgedIds = records.filter((project) => project.purged).map((project) => project.id);
    await cache.removePartitions(purgedIds);
    if (removedIds.length > 0) await dropUnassignedProjects(cache, removedIds);
    return [...purgedIds, ...removedIds];
  }
  if (collection !== 'users' || records.length + removedIds.length === 0) return [];
  // Either record names the stored company, and a recovery may have lost one of them.
  const { users = {}, companies = {} } = cache.getTables(COMPANY_PARTITION);
  const storedCompanyId = Object.values(users)[0]?.companyId ?? Object.keys(companies)[0];
  const hasLeftCompany = storedCompanyId && storedCompanyId !== records[0]?.companyId;
  return hasLeftCompany ? [COMPANY_PARTITION, ...(await dropCompany(cache))] : [];
}

/**
 * Saves server documents of one collection. `completeIds`, when given, lists every document that
 * the user can read, and stored ones outside it are removed. `getCursors` runs after the save.
 * A snapshot that `isObsolete()` when its turn comes is skipped.
 */
export async function applySnapshot(store, snapshot) {
  const { collection, records, completeIds, getCursors, isObsolete } = snapshot;
  await store.updateCache(async (cache, publish) => {
    if (isObsolete?.()) return;
    const storedIds = completeIds
      ? Object.keys(cache.getTables(COMPANY_PARTITION)[collection] ?? {})
      : [];
    const removedIds = storedIds.filter((id) => !completeIds.has(id));
    const resetPartitionIds = await dropObsoleteRecords(cache, snapshot, removedIds);

    const projects = cache.getTables(COMPANY_PARTITION).projects ?? {};
    const received = records
      .map((record) => ({ record, partitionId: getPartitionId(collection, record.projectId) }))
      .filter(({ partitionId }) => !projects[partitionId]?.purged);
    await cache.loadPartitions(received.map(({ partitionId }) => partitionId));

    const updates = removedIds.map((id) => ({ partitionId: COMPANY_PARTITION, collection, id }));
    for (const { record, partitionId } of received) {
      const stored = cache.getTables(partitionId)[collection]?.[record.id];
      const merged = mergeServerRecord(collection, stored, record);
      if (merged !== stored)
        updates.push({ partitionId, collection, id: record.id, record: merged });
    }
    await cache.saveRecords(updates);
    if (updates.length + resetPartitionIds.length > 0) {
      publish({ references: updates, partitionIds: resetPartitionIds });
    }

    const cursors = getCursors?.();
    if (cursors) await cache.saveCursors({ ...cache.getCursors(), ...cursors });
  });
  // A new project, a reopened one or a running timer may have arrived.
  if (records.length > 0) await store.loadActiveProjects();
}
