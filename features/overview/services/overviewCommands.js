import { resolveMemberId, selectMemberName } from '../../../domain/members';
import { updateRecord } from '../../../domain/records/changes';
import { selectRecord } from '../../../domain/records/selectors';

/** Puts the member on `project`, or takes them off if they are on it. */
export function toggleAssignee({ store }, project, memberId) {
  return store.commit((state) => {
    const { assigneeIds } = selectRecord(state, 'projects', project.id) ?? project;
    const otherIds = assigneeIds.filter((id) => resolveMemberId(state, id) !== memberId);
    const isAssigned = otherIds.length < assigneeIds.length;
    const name = selectMemberName(state, memberId);
    return {
      label: isAssigned
        ? `Take ${name} off “${project.title}”`
        : `Put ${name} on “${project.title}”`,
      changes: [
        updateRecord('projects', project, {
          assigneeIds: isAssigned ? otherIds : [...otherIds, memberId],
        }),
      ],
    };
  });
}

export function updateProjectNotes({ store }, project, fields) {
  return store.commit({
    label: `Edit notes on “${project.title}”`,
    changes: [updateRecord('projects', project, fields)],
  });
}
