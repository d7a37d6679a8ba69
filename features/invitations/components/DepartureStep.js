import Button from '../../../components/Button';
import Text from '../../../components/Text';
import { useToast } from '../../../hooks/useToast';
import GateScreen from './GateScreen';

const EXPLANATIONS = {
  removed: {
    title: 'You’re off the team',
    subtitle:
      'The owner removed you, so their jobs have left this phone. The hours you synced stay with them.',
  },
  left: {
    title: 'You’ve left the team',
    subtitle: 'Their jobs have left this phone. The hours you synced stay with them.',
  },
  companyDeleted: {
    title: 'Your company has left Setout',
    subtitle: 'The owner deleted their account, and the company’s jobs went with it.',
  },
};

/** Tells a former member what happened. `reason` is the user's `departureReason`. */
export default function DepartureStep({ reason, invitations, onSkip }) {
  const showToast = useToast();

  async function checkForInvitation() {
    const { data, isError } = await invitations.refetch();
    if (isError) showToast({ message: 'Couldn’t check. Try again with a connection.', isError });
    else if (!data.needsVerification && data.invites.length === 0)
      showToast({ message: 'No invitation yet' });
  }

  return (
    <GateScreen {...EXPLANATIONS[reason]}>
      <Text color="muted">
        You still have your account, so you can join another crew or start your own.
      </Text>
      <Button
        label="Check for an invitation"
        isBusy={invitations.isFetching}
        onPress={checkForInvitation}
      />
      <Button label="Set up my own company" variant="secondary" onPress={onSkip} />
    </GateScreen>
  );
}
