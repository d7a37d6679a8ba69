import { resolveMemberId, selectCurrentMembers, selectMemberName } from '../../../domain/members';
import { selectCompany, selectRecords } from '../../../domain/records/selectors';
import { sortItems } from '../../../utils/collections';
import { normalizeText } from '../../../utils/text';
import { isOnProject } from '../../tasks/services/taskAssignees';

// A person is `{ id, kind, name, role, phone, email }`, with `kind` 'client', 'owner' or 'collaborator'.

function selectMemberPhone(state, member) {
  // Only the owner can read the directory, so a collaborator reaches them on the company's number.
  if (member.role === 'owner') return selectCompany(state)?.phone ?? '';
  const participant = selectRecords(state, 'participants').find(
    ({ memberId }) => memberId && resolveMemberId(state, memberId) === member.id,
  );
  return participant?.phone ?? '';
}

function getRoleLabel({ role, status }) {
  if (role === 'owner') return 'Owner';
  return status === 'invited' ? 'Invited' : 'Team';
}

/** The current members other than the user, by name, with `isAssigned` for `project`. */
export function selectColleagues(state, project) {
  const colleagues = selectCurrentMembers(state)
    .filter((member) => member.id !== state.uid)
    .map((member) => ({
      id: member.id,
      kind: member.role,
      name: selectMemberName(state, member.id),
      role: getRoleLabel(member),
      phone: selectMemberPhone(state, member),
      email: member.email,
      isAssigned: isOnProject(state, project, member.id),
    }));
  return sortItems(colleagues, ({ kind, name }) => (kind === 'owner' ? '' : normalizeText(name)));
}

/** The people whom the user may need to reach about `project`, the client first. */
export function selectParticipants(state, project) {
  const client = {
    id: project.clientId,
    kind: 'client',
    name: project.clientName,
    role: 'Client',
    phone: project.clientPhone,
    email: project.clientEmail,
  };
  return [client, ...selectColleagues(state, project).filter(({ isAssigned }) => isAssigned)];
}
