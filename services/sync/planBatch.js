import { COLLECTIONS, COMPANY_PARTITION } from '../../domain/collections';
import { resolveMemberId } from '../../domain/members';
import { mergeRecord, pickNewerGroups } from '../../domain/records/mergeRecord';
import { selectIsOwner } from '../../domain/records/selectors';
import { getActivityChange } from './activeProjects';

// The SDK's cost is quadratic in a batch's length; beyond this it outweighs the round trips saved.
const MAX_WRITES_PER_BATCH = 100;
// Keeps a batch far below Firestore's 10 MiB request limit.
const MAX_PATCHES_PER_BATCH = 1000;
// Rules may read 20 documents for one batch, and they read each project before and after it.
export const MAX_PROJECT_LOOKUPS_PER_BATCH = 8;

function resolveMemberIds(state, collection, record) {
  const resolved = { ...record };
  for (const name of COLLECTIONS[collection].memberIdFields) {
    const value = record[name];
    if (Array.isArray(value))
      resolved[name] = [...new Set(value.map((id) => resolveMemberId(state, id)))];
    else if (value) resolved[name] = resolveMemberId(state, value);
  }
  return resolved;
}

/** Another device may have renamed the user since `record` was queued. */
function resolveUserName(store, writes, collection, record) {
  const fieldNames = COLLECTIONS[collection].userNameFields.filter((name) => name in record);
  if (fieldNames.length === 0) return record;
  const { uid } = store.getState();
  const reference = { partitionId: COMPANY_PARTITION, collection: 'users', id: uid };
  const plannedUser = writes.get(COLLECTIONS.users.getPath(reference))?.record;
  const userName = plannedUser?.name ?? store.getConfirmedRecord(reference).name;
  return { ...record, ...Object.fromEntries(fieldNames.map((name) => [name, userName])) };
}

/** The part of `patch` that the server does not already have or exceed, or null. */
function getSurvivingRecord(patch, confirmed) {
  return confirmed ? pickNewerGroups(patch.collection, confirmed, patch.record) : patch.record;
}

/** The projects that the rules look up for `entry`. An owner's update needs none. */
function listProjectLookups(entry, isOwner) {
  return entry.patches
    .filter((patch) => patch.partitionId !== COMPANY_PARTITION && (patch.isCreate || !isOwner))
    .map((patch) => patch.partitionId);
}

/**
 * Takes as many leading `entries` as fit one batch, never part of one, with one write per document.
 * Returns `{ entries, writes, activityChange }`.
 */
export function planBatch(store, entries) {
  const state = store.getState();
  const isOwner = selectIsOwner(state);
  const batch = { entries: [], activityChange: null };
  const writes = new Map();
  const projectLookups = new Set();
  let patchCount = 0;

  for (const entry of entries) {
    const activityChange = getActivityChange(entry, store, writes);
    for (const projectId of listProjectLookups(entry, isOwner)) projectLookups.add(projectId);
    patchCount += entry.patches.length;
    const isFull =
      (activityChange && batch.activityChange) ||
      projectLookups.size > MAX_PROJECT_LOOKUPS_PER_BATCH ||
      patchCount > MAX_PATCHES_PER_BATCH ||
      writes.size + entry.patches.length > MAX_WRITES_PER_BATCH;
    if (isFull && batch.entries.length > 0) break;

    batch.entries.push(entry);
    batch.activityChange ??= activityChange;
    for (const patch of entry.patches) {
      const { collection, path } = patch;
      const surviving = getSurvivingRecord(patch, store.getConfirmedRecord(patch));
      if (!surviving) continue;
      const planned = writes.get(path)?.record;
      const record = planned
        ? mergeRecord(collection, planned, surviving)
        : resolveUserName(store, writes, collection, surviving);
      writes.set(path, { collection, path, record: resolveMemberIds(state, collection, record) });
    }
  }
  return { ...batch, writes: [...writes.values()] };
}
