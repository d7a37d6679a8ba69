import { useSessionState } from '../../../hooks/useSession';
import { useToast } from '../../../hooks/useToast';

/** Returns `checkForInvitation()`, which refetches `invitations` and says so when it finds none. */
export function useInvitationCheck(invitations, { onFound }) {
  const email = useSessionState().account?.email;
  const showToast = useToast();
  return async function checkForInvitation() {
    const { data, isError } = await invitations.refetch();
    if (isError) showToast({ message: 'Couldn’t check. Try again with a connection.', isError });
    else if (data.needsVerification || data.invites.length > 0) onFound();
    else showToast({ message: `No invitation for ${email} yet. Ask the owner to invite it.` });
  };
}
