import { UserError } from '../../../utils/UserError';

/**
 * Resolves to `{ needsVerification, invites }`. An unverified address learns only that an invite is
 * waiting, because anyone can register someone else's address.
 */
export async function findInvitations({ services: { backend } }) {
  if (await backend.invites.checkEmailVerified())
    return { needsVerification: false, invites: await backend.invites.listInvites() };
  const { hasInvite } = await backend.callFunction('acceptInvite', { mode: 'lookup' });
  return { needsVerification: hasInvite, invites: [] };
}

export function sendVerificationMail({ services }) {
  return services.backend.invites.sendVerificationMail();
}

export async function requireVerifiedEmail({ services }) {
  if (!(await services.backend.invites.checkEmailVerified()))
    throw new UserError(
      'Your address isn’t confirmed yet. Open the link in the email, then try again.',
    );
}

export function acceptInvite({ services }, { inviteId, name }) {
  const { backend, device } = services;
  return backend.callFunction('acceptInvite', { inviteId, name, units: device.locale.units });
}
