import { updateRecord } from '../../../domain/records/changes';
import { selectRecords } from '../../../domain/records/selectors';

function selectInvitedContact(state, { email, participantId }) {
  const contacts = selectRecords(state, 'participants').filter(({ kind }) => kind === 'team');
  return contacts.find((contact) =>
    participantId ? contact.id === participantId : contact.email === email,
  );
}

/** Joins a team contact to the invite, so the person is listed once. */
function linkTeamContact(store, { email, participantId, inviteId }) {
  return store.commit((state) => {
    const contact = selectInvitedContact(state, { email, participantId });
    const fields = { memberId: inviteId, email };
    return {
      label: `Invite ${email}`,
      changes: contact ? [updateRecord('participants', contact, fields)] : [],
    };
  });
}

/**
 * Sends an invite, or resends an open one. Resolves to `{ inviteId, isDelivered }`. `participantId`
 * is the team contact being invited, by default the one whose address is `email`.
 */
export async function inviteCollaborator({ services, store }, email, { participantId } = {}) {
  const result = await services.backend.callFunction('inviteCollaborator', { email });
  await linkTeamContact(store, { email, participantId, inviteId: result.inviteId });
  return result;
}

/** Removes a collaborator or cancels an invite. A collaborator leaves by passing their own uid. */
export function removeMember({ services }, memberId) {
  return services.backend.callFunction('removeMember', { memberId });
}
