import { memoizeByReference } from '../utils/memoizeByReference';
import { selectTable } from './records/selectors';

// An invited person is a member whose id is the invite id. Accepting replaces it with the uid.

const indexMembersByInviteId = memoizeByReference(
  (table) =>
    new Map(
      Object.values(table)
        .filter((member) => member.inviteId && member.userId)
        .map((member) => [member.inviteId, member.id]),
    ),
);

/** Maps the id of an accepted invite to the member's uid, and returns any other id unchanged. */
export function resolveMemberId(state, memberId) {
  return indexMembersByInviteId(selectTable(state, 'members')).get(memberId) ?? memberId;
}

export function selectMemberName(state, memberId) {
  const id = resolveMemberId(state, memberId);
  const member = selectTable(state, 'members')[id];
  return (
    selectTable(state, 'memberProfiles')[id]?.name ||
    member?.name ||
    member?.email ||
    'Former member'
  );
}

const listCurrentMembers = memoizeByReference((table) =>
  Object.values(table).filter(
    (member) => member.status === 'active' || member.status === 'invited',
  ),
);

/** Active and invited members, the owner included. */
export function selectCurrentMembers(state) {
  return listCurrentMembers(selectTable(state, 'members'));
}
