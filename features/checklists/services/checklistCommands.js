import { createChecklistChanges, selectChecklistItems } from '../../../domain/checklists';
import { createRecord, updateRecord } from '../../../domain/records/changes';
import { createStatusChange, selectStatus } from '../../../domain/statusUpdates';

export function addChecklist({ store }, project, { title, itemTexts = [] }) {
  return store.commit({
    label: `Add checklist “${title}”`,
    changes: createChecklistChanges({ projectId: project.id, kind: 'general', title, itemTexts }),
  });
}

/** Copies the title and items of `checklist`, unticked, into `project`. */
export function copyChecklist(workspace, project, checklist) {
  const items = selectChecklistItems(workspace.store.getState(), checklist);
  const itemTexts = items.map((item) => item.text);
  return addChecklist(workspace, project, { title: checklist.title, itemTexts });
}

export function updateChecklist({ store }, checklist, fields) {
  return store.commit({
    label: `Rename checklist “${checklist.title}”`,
    changes: [updateRecord('checklists', checklist, fields)],
  });
}

export function addChecklistItem({ store }, checklist, { text }) {
  return store.commit((state) => {
    const position = (selectChecklistItems(state, checklist).at(-1)?.position ?? -1) + 1;
    const fields = { projectId: checklist.projectId, checklistId: checklist.id, text, position };
    return { label: `Add “${text}”`, changes: [createRecord('checklistItems', fields)] };
  });
}

export function updateChecklistItem({ store }, item, fields) {
  return store.commit({
    label: `Edit “${item.text}”`,
    changes: [updateRecord('checklistItems', item, fields)],
  });
}

export function toggleChecklistItem({ store }, item) {
  return store.commit((state) => {
    const isDone = selectStatus(state, item) === 'done';
    return {
      label: `${isDone ? 'Untick' : 'Tick'} “${item.text}”`,
      changes: [createStatusChange(state, item, isDone ? 'todo' : 'done')],
    };
  });
}
