import { createHandoverStartChanges, selectCloseBlockers } from '../../../domain/handover';
import { selectCanActivateProject } from '../../../domain/plans';
import { updateRecord } from '../../../domain/records/changes';
import { selectTable } from '../../../domain/records/selectors';
import { isProjectActive } from '../../../domain/stages';
import { getStopTime, selectRunningEntries } from '../../../domain/timers';
import { UserError } from '../../../utils/UserError';

export class ProjectLimitError extends UserError {
  constructor() {
    super('The free plan has no room for another active project. Close one, or go Pro.');
  }
}

function createTimerStopChanges(state, project) {
  return selectRunningEntries(state)
    .filter((entry) => entry.projectId === project.id)
    .map((entry) => updateRecord('timeEntries', entry, { end: getStopTime(entry, Date.now()) }));
}

function commitWithinPlan({ store }, project, { label, fields }) {
  return store.commit((state) => {
    const current = selectTable(state, 'projects')[project.id] ?? project;
    const needsSlot = !isProjectActive(current) && isProjectActive({ ...current, ...fields });
    if (needsSlot && !selectCanActivateProject(state)) throw new ProjectLimitError();
    return { label, changes: [updateRecord('projects', project, fields)] };
  });
}

export function moveToCompletion({ store }, project) {
  return store.commit((state) => ({
    label: `Move “${project.title}” to Completion`,
    changes: [
      updateRecord('projects', project, { stage: 'completion' }),
      ...createHandoverStartChanges(state, project.id),
    ],
  }));
}

/** Undoes `moveToCompletion`. `project` is the record as it was before the move. */
export function revertStage({ store }, project) {
  return store.commit({
    label: `Move “${project.title}” back from Completion`,
    changes: [updateRecord('projects', project, { stage: project.stage })],
  });
}

export function closeProject({ store }, project) {
  return store.commit((state) => {
    if (selectCloseBlockers(state, project.id).blockerCount > 0)
      throw new UserError('Tick every handover item and add the client’s feedback first.');
    return {
      label: `Close “${project.title}”`,
      changes: [
        updateRecord('projects', project, { stage: 'closed' }),
        ...createTimerStopChanges(state, project),
      ],
    };
  });
}

export function reopenProject(workspace, project) {
  return commitWithinPlan(workspace, project, {
    label: `Reopen “${project.title}”`,
    fields: { stage: 'completion' },
  });
}

export function deleteProject({ store }, project) {
  return store.commit((state) => ({
    label: `Delete “${project.title}”`,
    changes: [
      updateRecord('projects', project, { deleted: true, deletedAt: Date.now() }),
      ...createTimerStopChanges(state, project),
    ],
  }));
}

export function restoreProject(workspace, project) {
  return commitWithinPlan(workspace, project, {
    label: `Restore “${project.title}”`,
    fields: { deleted: false, deletedAt: null },
  });
}
