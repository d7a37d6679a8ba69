import { groupItems, sortItems } from '../utils/collections';
import { memoizeByReference } from '../utils/memoizeByReference';
import { selectProgress } from './projectProgress';
import { createRecord, createRecordId } from './records/changes';
import { listLiveRecords, selectRecords, selectTable } from './records/selectors';

const NO_ITEMS = [];

const groupItemsByChecklist = memoizeByReference((table) =>
  groupItems(
    sortItems(listLiveRecords(table), (item) => item.position),
    (item) => item.checklistId,
  ),
);

/** The items of `checklist` in order. The array is stable until the project's items change. */
export function selectChecklistItems(state, checklist) {
  const table = selectTable(state, 'checklistItems', checklist.projectId);
  return groupItemsByChecklist(table).get(checklist.id) ?? NO_ITEMS;
}

/** A project's checklists without the handover one, oldest first. */
export function selectGeneralChecklists(state, projectId) {
  return sortItems(
    selectRecords(state, 'checklists', projectId).filter(({ kind }) => kind === 'general'),
    (checklist) => checklist.createdAt,
  );
}

/** `{ doneCount, totalCount, percent }` of the items of `checklists`, which share `projectId`. */
export function selectChecklistProgress(state, projectId, checklists) {
  const items = checklists.flatMap((checklist) => selectChecklistItems(state, checklist));
  return selectProgress(state, projectId, items);
}

/** The changes that create a checklist with one item for each of `itemTexts`. */
export function createChecklistChanges({ id = createRecordId(), itemTexts, ...fields }) {
  const { projectId } = fields;
  return [
    createRecord('checklists', { id, ...fields }),
    ...itemTexts.map((text, position) =>
      createRecord('checklistItems', { projectId, checklistId: id, text, position }),
    ),
  ];
}
