import { memoizeByReference } from '../utils/memoizeByReference';
import { selectRecords, selectTable } from './records/selectors';
import { indexNewestUpdates } from './statusUpdates';

const hasStartedTask = memoizeByReference((statusUpdateTable) =>
  Object.values(statusUpdateTable).some((update) => update.startedAt !== null),
);

/** A collaborator cannot write the project, so the move to Execution is derived. */
export function getProjectStage(project, statusUpdateTable) {
  const isBeforeExecution = project.stage === 'quoting' || project.stage === 'planning';
  return isBeforeExecution && hasStartedTask(statusUpdateTable) ? 'execution' : project.stage;
}

export function selectProjectStage(state, project) {
  return getProjectStage(project, selectTable(state, 'statusUpdates', project.id));
}

/** Counts the done ones among `records`, which are tasks or checklist items of `projectId`. */
export function selectProgress(state, projectId, records) {
  const updates = indexNewestUpdates(selectTable(state, 'statusUpdates', projectId));
  const doneCount = records.filter((record) => updates.get(record.id)?.status === 'done').length;
  const totalCount = records.length;
  // Rounding down reserves 100 for a finished list.
  const percent = totalCount === 0 ? 0 : Math.floor((doneCount * 100) / totalCount);
  return { doneCount, totalCount, percent };
}

export function selectProjectProgress(state, projectId) {
  return selectProgress(state, projectId, selectRecords(state, 'tasks', projectId));
}
