import { getRecordKey } from '../../domain/collections';
import { memoizeByReference } from '../../utils/memoizeByReference';

/**
 * Splits off the entries that depend on an earlier entry matching `isRoot`: they edit a record that
 * it edits, or belong under a record that it creates. Dependence is transitive.
 */
export function partitionByDependence(entries, isRoot) {
  const editedKeys = new Set();
  const createdKeys = new Set();
  const dependent = [];
  const independent = [];
  const isDependent = (patch) =>
    editedKeys.has(getRecordKey(patch.collection, patch.id)) ||
    patch.parentKeys.some((key) => createdKeys.has(key));

  for (const entry of entries) {
    if (!isRoot(entry)) {
      if (editedKeys.size === 0 || !entry.patches.some(isDependent)) {
        independent.push(entry);
        continue;
      }
      dependent.push(entry);
    }
    for (const patch of entry.patches) {
      const key = getRecordKey(patch.collection, patch.id);
      editedKeys.add(key);
      if (patch.isCreate) createdKeys.add(key);
    }
  }
  return { dependent, independent };
}

export const isEntryFailed = (entry) => entry.failure !== null;

export const listSendableEntries = memoizeByReference((entries) =>
  entries.some(isEntryFailed) ? partitionByDependence(entries, isEntryFailed).independent : entries,
);
