import { sortItems } from '../utils/collections';
import { memoizeByReference } from '../utils/memoizeByReference';
import { selectChecklistItems } from './checklists';
import { createRecord } from './records/changes';
import { selectCompany, selectRecord, selectRecords } from './records/selectors';
import { selectStatus } from './statusUpdates';

export const SIGN_OFF_STATEMENT = 'I confirm that the work has been handed over to me.';

const BUILT_IN_HANDOVER_ITEMS = [
  'Site cleaned and waste removed',
  'Walk-through with client',
  'Snags put right',
  'Certificates and manuals handed over',
  'Keys returned',
];

const getChecklistId = (projectId) => `${projectId}-handover`;

export function selectDefaultHandoverItems(state) {
  return selectCompany(state)?.handoverItems ?? BUILT_IN_HANDOVER_ITEMS;
}

export function selectHandoverChecklist(state, projectId) {
  return selectRecord(state, 'checklists', getChecklistId(projectId), projectId);
}

export function selectHandoverItems(state, projectId) {
  return selectChecklistItems(state, { id: getChecklistId(projectId), projectId });
}

export function selectFeedback(state, projectId) {
  return selectRecord(state, 'feedback', projectId, projectId);
}

const sortPhotos = memoizeByReference((photos) => sortItems(photos, (photo) => photo.takenAt));

/** The project's photos, oldest first. */
export function selectCandidatePhotos(state, projectId) {
  return sortPhotos(selectRecords(state, 'photos', projectId));
}

/** The photos chosen for the handover PDF that have not been deleted since. */
export function selectHandoverPhotos(state, projectId) {
  const photoIds = new Set(selectFeedback(state, projectId)?.photoIds);
  return selectCandidatePhotos(state, projectId).filter((photo) => photoIds.has(photo.id));
}

/** The ids derive from `projectId`, so two offline devices create the same records. */
export function createHandoverChecklistChanges(projectId, itemTexts) {
  const checklistId = getChecklistId(projectId);
  const checklist = { id: checklistId, projectId, kind: 'handover', title: 'Handover checklist' };
  return [
    createRecord('checklists', checklist),
    ...itemTexts.map((text, position) =>
      createRecord('checklistItems', {
        id: `${checklistId}-${position}`,
        projectId,
        checklistId,
        text,
        position,
      }),
    ),
  ];
}

/** The changes that start the checklist from the company's default, or none if it exists. */
export function createHandoverStartChanges(state, projectId) {
  if (selectHandoverChecklist(state, projectId)) return [];
  return createHandoverChecklistChanges(projectId, selectDefaultHandoverItems(state));
}

/** What stops the project closing. A missing or empty checklist counts, so it cannot be skipped. */
export function selectCloseBlockers(state, projectId) {
  const items = selectHandoverItems(state, projectId);
  const untickedItems = items.filter((item) => selectStatus(state, item) !== 'done');
  const needsChecklist = items.length === 0;
  const needsFeedback = !selectFeedback(state, projectId)?.rating;
  return {
    untickedItems,
    needsChecklist,
    needsFeedback,
    blockerCount: untickedItems.length + Number(needsChecklist) + Number(needsFeedback),
  };
}
