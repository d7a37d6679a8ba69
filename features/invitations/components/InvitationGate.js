import { useState } from 'react';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import TextButton from '../../../components/TextButton';
import { useUser } from '../../../hooks/useRecords';
import AccountLoading from '../../accounts/components/AccountLoading';
import DeleteAccountSheet from '../../settings/components/DeleteAccountSheet';
import { useInvitations } from '../hooks/useInvitations';
import DepartureStep from './DepartureStep';
import GateScreen from './GateScreen';
import InvitationStep from './InvitationStep';
import VerifyEmailStep from './VerifyEmailStep';

function UnfinishedDeletionStep() {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <GateScreen
      title="Almost deleted"
      offersDeletion={false}
      subtitle="Deleting your account stopped partway. Run it again to remove the rest."
    >
      <Button label="Finish deleting" variant="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming && <DeleteAccountSheet onClose={() => setIsConfirming(false)} />}
    </GateScreen>
  );
}

function LookupFailureStep({ invitations, onSkip }) {
  return (
    <GateScreen title="Setout" subtitle="Checking whether a crew has invited you…">
      <Notice
        kind="error"
        message="Couldn’t check for an invitation. Check your connection and try again."
      />
      <Button label="Retry" onPress={invitations.refetch} />
      <TextButton label="Set up my own company instead" onPress={onSkip} />
    </GateScreen>
  );
}

/** Shows `children`, Company setup, only when the user has no invitation or departure to see first. */
export default function InvitationGate({ children }) {
  const departureReason = useUser()?.departureReason;
  const invitations = useInvitations();
  const [isSkipped, setIsSkipped] = useState(false);
  const skip = () => setIsSkipped(true);
  const { data } = invitations;

  if (departureReason === 'deletingAccount') return <UnfinishedDeletionStep />;
  if (isSkipped) return children;
  if (data?.needsVerification)
    return <VerifyEmailStep onVerified={invitations.refetch} onSkip={skip} />;
  if (data?.invites.length > 0) return <InvitationStep invites={data.invites} onSkip={skip} />;
  if (departureReason)
    return <DepartureStep reason={departureReason} invitations={invitations} onSkip={skip} />;
  if (data) return children;
  return invitations.isError ? (
    <LookupFailureStep invitations={invitations} onSkip={skip} />
  ) : (
    <AccountLoading />
  );
}
