import {
  COLLECTIONS,
  getDocumentPath,
  getPartitionId,
  getRecordKey,
} from '../../domain/collections';
import { createPatch } from '../../domain/records/createPatch';
import { applyPatch } from '../../domain/records/mergeRecord';
import { selectTable, selectUser } from '../../domain/records/selectors';
import { UserError } from '../../utils/UserError';

const PARENT_COLLECTIONS = {
  projectId: 'projects',
  quoteId: 'quotes',
  checklistId: 'checklists',
  floorplanId: 'floorplans',
  threadId: 'forumPosts',
};

function listParentKeys(record) {
  return Object.keys(PARENT_COLLECTIONS)
    .filter((fieldName) => record[fieldName])
    .map((fieldName) => getRecordKey(PARENT_COLLECTIONS[fieldName], record[fieldName]));
}

/** Validates `changes` against `state` and returns the outbox patches of those that change anything. */
export function createPatches(state, changes, now) {
  const { uid } = state;
  const companyId = selectUser(state)?.companyId;
  const changedRecords = new Map();
  const patches = [];

  for (const change of changes) {
    const { collection, id, projectId } = change;
    if (!companyId && COLLECTIONS[collection].readers !== 'self')
      throw new UserError('Your company is no longer available on this phone.');
    const key = getRecordKey(collection, id);
    const existing = changedRecords.get(key) ?? selectTable(state, collection, projectId)[id];
    if (existing && existing[COLLECTIONS[collection].ownerField] !== uid) {
      throw new UserError('Only the person who added this can change it.');
    }
    const content = createPatch(change, existing, { uid, now });
    if (!content) continue;
    const patch = {
      ...content,
      collection,
      id,
      partitionId: getPartitionId(collection, projectId),
      path: getDocumentPath(collection, { id, companyId, uid }),
      parentKeys: listParentKeys(existing ?? content.record),
    };
    changedRecords.set(key, applyPatch(existing, patch));
    patches.push(patch);
  }
  return patches;
}
