import Notice from '../../../components/Notice';
import { useIsOwner } from '../../../hooks/useRecords';
import { useInvitations } from '../hooks/useInvitations';

const ADVICE = {
  owner: 'You own one, so ask them to invite you at another address and make a second account.',
  collaborator: 'To accept, choose Leave company below.',
};

/** Tells someone who already belongs to a company what to do about another's invitation. */
export default function WaitingInvitationNotice() {
  const isOwner = useIsOwner();
  const { data } = useInvitations();
  const inviter = data?.needsVerification ? 'Another company' : data?.invites[0]?.companyName;
  if (!inviter) return null;
  return (
    <Notice
      icon="mail-outline"
      message={`${inviter} has invited you. An account can be in one company at a time. ${ADVICE[isOwner ? 'owner' : 'collaborator']}`}
    />
  );
}
