import { updateRecord } from '../../../domain/records/changes';
import { selectRecords } from '../../../domain/records/selectors';

/** Joins a team contact with the same address to the invite, so the person is listed once. */
function linkTeamContact(store, { email, inviteId }) {
  return store.commit((state) => ({
    label: `Invite ${email}`,
    changes: selectRecords(state, 'participants')
      .filter((participant) => participant.kind === 'team' && participant.email === email)
      .slice(0, 1)
      .map((participant) => updateRecord('participants', participant, { memberId: inviteId })),
  }));
}

/** Sends an invite, or resends an open one. Resolves to `{ inviteId, isDelivered }`. */
export async function inviteCollaborator({ services, store }, email) {
  const result = await services.backend.callFunction('inviteCollaborator', { email });
  await linkTeamContact(store, { email, inviteId: result.inviteId });
  return result;
}

/** Removes a collaborator or cancels an invite. A collaborator leaves by passing their own uid. */
export function removeMember({ services }, memberId) {
  return services.backend.callFunction('removeMember', { memberId });
}
