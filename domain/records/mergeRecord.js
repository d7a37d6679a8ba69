import isDeepEqual from 'fast-deep-equal';
import { pickFields } from '../../utils/collections';
import { COLLECTIONS } from '../collections';

/** The field groups of `candidate` that are strictly newer than in `record`, or null. */
export function pickNewerGroups(collection, record, candidate) {
  const { fieldNamesByGroup } = COLLECTIONS[collection];
  let newer = null;
  for (const [group, updatedAt] of Object.entries(candidate.fieldGroupUpdatedAt ?? {})) {
    if (updatedAt <= (record.fieldGroupUpdatedAt?.[group] ?? 0)) continue;
    newer ??= { fieldGroupUpdatedAt: {} };
    Object.assign(newer, pickFields(candidate, fieldNamesByGroup[group] ?? []));
    newer.fieldGroupUpdatedAt[group] = updatedAt;
  }
  return newer;
}

/**
 * Returns `record` with each newer field group of `candidate`. Ties, and fields outside the groups,
 * keep the values of `record`. A purged record is final.
 */
export function mergeRecord(collection, record, candidate) {
  const newer = record.purged ? null : pickNewerGroups(collection, record, candidate);
  if (!newer) return record;
  return {
    ...record,
    ...newer,
    fieldGroupUpdatedAt: { ...record.fieldGroupUpdatedAt, ...newer.fieldGroupUpdatedAt },
  };
}

/** Applies an outbox patch. `record` is undefined when the device does not have it. */
export function applyPatch(record, patch) {
  if (record) return mergeRecord(patch.collection, record, patch.record);
  return patch.isCreate ? patch.record : undefined;
}

/** Merges a server document into the stored copy, which may hold newer acknowledged groups. */
export function mergeServerRecord(collection, stored, received) {
  if (!stored) return received;
  if (received.serverUpdatedAt < stored.serverUpdatedAt) return stored;
  const merged = mergeRecord(collection, received, stored);
  return isDeepEqual(merged, stored) ? stored : merged;
}
