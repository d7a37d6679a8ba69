import { resolveMemberId, selectCurrentMembers, selectMemberName } from '../../../domain/members';
import { sortItems } from '../../../utils/collections';
import { normalizeText } from '../../../utils/text';

export function isOnProject(state, project, memberId) {
  const id = resolveMemberId(state, memberId);
  return (
    id === project.ownerId ||
    project.assigneeIds.some((assigneeId) => resolveMemberId(state, assigneeId) === id)
  );
}

export function isOwnTask(state, task) {
  return resolveMemberId(state, task.assigneeId) === state.uid;
}

function describeAssignee(state, project, member) {
  if (member.id === state.uid) return 'You';
  if (!isOnProject(state, project, member.id)) return 'Will be added to this project';
  return member.status === 'invited' ? 'Invited' : 'On this project';
}

/** Picker options, with the project's team first. A former member stays listed as `selectedId`. */
export function listAssigneeOptions(state, project, selectedId) {
  const options = selectCurrentMembers(state).map((member) => ({
    id: member.id,
    label: selectMemberName(state, member.id),
    subtitle: describeAssignee(state, project, member),
  }));
  if (selectedId && !options.some(({ id }) => id === selectedId)) {
    const label = selectMemberName(state, selectedId);
    options.push({ id: selectedId, label, subtitle: 'No longer on your team' });
  }
  return sortItems(
    options,
    ({ id, label }) => `${isOnProject(state, project, id) ? 0 : 1}${normalizeText(label)}`,
  );
}
