import { resolveMemberId, selectCurrentMembers, selectMemberName } from '../../../domain/members';
import { listLiveRecords, selectRecords, selectTable } from '../../../domain/records/selectors';
import { isProjectActive } from '../../../domain/stages';
import { groupItems, sortItems } from '../../../utils/collections';
import { memoizeByReference } from '../../../utils/memoizeByReference';
import { memoizeSelector } from '../../../utils/memoizeSelector';
import { createSearchMatcher, normalizeText } from '../../../utils/text';

// A contact is `{ id, kind, name, phone, email, participant, member }`. A client, or a team contact
// with no login, has no `member`. A member has a `participant` once the owner adds their phone.

function createContact(fields) {
  const { name, phone, email } = fields;
  const sortKey = normalizeText(name);
  return {
    ...fields,
    sortKey,
    searchText: `${sortKey} ${email} ${phone} ${phone.replace(/\D/g, '')}`,
  };
}

const getParticipantContact = memoizeByReference((participant) => {
  const { id, kind, name, phone, email } = participant;
  return createContact({ id, kind, name, phone, email, participant });
});

function createMemberContact(state, member, participant) {
  return createContact({
    id: member.id,
    kind: 'team',
    name: (member.status === 'invited' && participant?.name) || selectMemberName(state, member.id),
    phone: participant?.phone ?? '',
    email: member.email,
    participant,
    member,
  });
}

const selectContactTables = (state) =>
  ['participants', 'members', 'memberProfiles'].map((name) => selectTable(state, name));

/** Every client and team member, by name. */
export const selectContacts = memoizeSelector(selectContactTables, (state) => {
  const members = selectCurrentMembers(state);
  const memberIds = new Set(members.map((member) => member.id));
  const participantsByMemberId = new Map();
  const contacts = [];
  for (const participant of selectRecords(state, 'participants')) {
    const memberId = participant.memberId && resolveMemberId(state, participant.memberId);
    if (memberIds.has(memberId)) participantsByMemberId.set(memberId, participant);
    else contacts.push(getParticipantContact(participant));
  }
  for (const member of members)
    contacts.push(createMemberContact(state, member, participantsByMemberId.get(member.id)));
  return sortItems(contacts, (contact) => contact.sortKey);
});

/** `contactId` still finds a person after they were invited, accepted, or both. */
export function selectContact(state, contactId) {
  const id = resolveMemberId(state, contactId);
  return selectContacts(state).find(
    (contact) => contact.id === id || contact.participant?.id === id,
  );
}

/** `kind` is 'all', 'client' or 'team'. */
export function filterContacts(contacts, { kind, query = '' }) {
  const matchesQuery = createSearchMatcher(query);
  return contacts.filter(
    (contact) => (kind === 'all' || contact.kind === kind) && matchesQuery(contact.searchText),
  );
}

const listSortedProjects = memoizeByReference((table) => {
  const projects = sortItems(listLiveRecords(table), (project) => -project.createdAt);
  return [
    ...projects.filter(isProjectActive),
    ...projects.filter((project) => !isProjectActive(project)),
  ];
});

const groupProjectsByClient = memoizeByReference((table) =>
  groupItems(listSortedProjects(table), (project) => project.clientId),
);

/** The contact's projects: active ones first, then newest first. */
export function selectContactProjects(state, { id, member }) {
  const table = selectTable(state, 'projects');
  if (!member) return groupProjectsByClient(table).get(id) ?? [];
  if (member.role === 'owner') return listSortedProjects(table);
  // An edit made offline can still hold the id of an accepted invite.
  return listSortedProjects(table).filter(
    ({ assigneeIds }) => assigneeIds.includes(id) || assigneeIds.includes(member.inviteId),
  );
}
