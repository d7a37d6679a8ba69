import { useState } from 'react';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import TextButton from '../../../components/TextButton';
import { useUser } from '../../../hooks/useRecords';
import AccountLink from '../../accounts/components/AccountLink';
import AccountLoading from '../../accounts/components/AccountLoading';
import CompanySetup from '../../company/components/CompanySetup';
import DeleteAccountSheet from '../../settings/components/DeleteAccountSheet';
import { useInvitationCheck } from '../hooks/useInvitationCheck';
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

/** Shows Company setup only when the user has no invitation or departure to see first. */
export default function InvitationGate() {
  const departureReason = useUser()?.departureReason;
  const invitations = useInvitations();
  const [isSkipped, setIsSkipped] = useState(false);
  const [isAccepted, setIsAccepted] = useState(false);
  const skip = () => setIsSkipped(true);
  const checkForInvitation = useInvitationCheck(invitations, {
    onFound: () => setIsSkipped(false),
  });
  const { data } = invitations;

  const companySetup = (
    <CompanySetup>
      <AccountLink
        prompt="Joining a crew?"
        label={invitations.isFetching ? 'Checking…' : 'Check for an invitation'}
        onPress={checkForInvitation}
      />
    </CompanySetup>
  );
  if (departureReason === 'deletingAccount') return <UnfinishedDeletionStep />;
  if (isAccepted) return <AccountLoading />;
  if (isSkipped) return companySetup;
  if (data?.needsVerification)
    return <VerifyEmailStep onVerified={invitations.refetch} onSkip={skip} />;
  if (data?.invites.length > 0)
    return (
      <InvitationStep invites={data.invites} onAccepted={() => setIsAccepted(true)} onSkip={skip} />
    );
  if (departureReason)
    return (
      <DepartureStep
        reason={departureReason}
        isChecking={invitations.isFetching}
        onCheck={checkForInvitation}
        onSkip={skip}
      />
    );
  if (data) return companySetup;
  return invitations.isError ? (
    <LookupFailureStep invitations={invitations} onSkip={skip} />
  ) : (
    <AccountLoading />
  );
}
