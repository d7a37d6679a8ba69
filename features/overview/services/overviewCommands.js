import { resolveMemberId, selectMemberName } from '../../../domain/members';
import { updateRecord } from '../../../domain/records/changes';
import { selectRecord } from '../../../domain/records/selectors';

export function setAssigned({ store }, project, memberId, isAssigned) {
  return store.commit((state) => {
    const { assigneeIds } = selectRecord(state, 'projects', project.id) ?? project;
    const otherIds = assigneeIds.filter((id) => resolveMemberId(state, id) !== memberId);
    const name = selectMemberName(state, memberId);
    return {
      label: isAssigned
        ? `Put ${name} on “${project.title}”`
        : `Take ${name} off “${project.title}”`,
      changes: [
        updateRecord('projects', project, {
          assigneeIds: isAssigned ? [...otherIds, memberId] : otherIds,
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
