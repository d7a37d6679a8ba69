import { resolveMemberId } from '../../../domain/members';
import { createRecord, updateRecord } from '../../../domain/records/changes';
import { selectRecord, selectRecords } from '../../../domain/records/selectors';
import { createStatusChange, selectStatus } from '../../../domain/statusUpdates';
import { TASK_STATUSES } from '../../../domain/tasks';
import { isOnProject } from './taskAssignees';

/** An assignee cannot read a task until they are on its project. */
function createTeamChanges(state, projectId, assigneeId) {
  const project = selectRecord(state, 'projects', projectId);
  if (!assigneeId || !project || isOnProject(state, project, assigneeId)) return [];
  const assigneeIds = [...project.assigneeIds, resolveMemberId(state, assigneeId)];
  return [updateRecord('projects', project, { assigneeIds })];
}

export function addTask({ store }, projectId, { title, assigneeId = null, due = null }) {
  return store.commit((state) => {
    const lastPosition = selectRecords(state, 'tasks', projectId).reduce(
      (position, task) => Math.max(position, task.position),
      0,
    );
    return {
      label: `Add task “${title}”`,
      changes: [
        createRecord('tasks', { projectId, title, assigneeId, due, position: lastPosition + 1 }),
        ...createTeamChanges(state, projectId, assigneeId),
      ],
    };
  });
}

/** Saves the given task fields and, when present, `status`. */
export function updateTask({ store }, task, { status, ...fields }) {
  return store.commit((state) => ({
    label: `Edit task “${fields.title ?? task.title}”`,
    changes: [
      updateRecord('tasks', task, fields),
      ...createTeamChanges(state, task.projectId, fields.assigneeId),
      ...(status ? [createStatusChange(state, task, status)] : []),
    ],
  }));
}

function createStatusCommand(state, task, status) {
  return {
    label: `Set “${task.title}” to ${TASK_STATUSES[status].label}`,
    changes: status === selectStatus(state, task) ? [] : [createStatusChange(state, task, status)],
  };
}

export function setTaskStatus({ store }, task, status) {
  return store.commit((state) => createStatusCommand(state, task, status));
}

/** Reads the status inside the commit, so that two quick taps advance twice. */
export function advanceTaskStatus({ store }, task) {
  return store.commit((state) =>
    createStatusCommand(state, task, TASK_STATUSES[selectStatus(state, task)].nextStatus),
  );
}
