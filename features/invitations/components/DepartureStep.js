import Button from '../../../components/Button';
import Text from '../../../components/Text';
import GateScreen from './GateScreen';

const EXPLANATIONS = {
  removed: {
    title: 'You’re off the team',
    subtitle:
      'The owner removed you, so the company’s projects have left this phone. The hours you synced stay with it.',
  },
  left: {
    title: 'You’ve left the team',
    subtitle: 'The company’s projects have left this phone. The hours you synced stay with it.',
  },
  companyDeleted: {
    title: 'Your company has left Setout',
    subtitle: 'The owner deleted their account, and the company’s projects went with it.',
  },
};

/** Tells a former member what happened. `reason` is the user's `departureReason`. */
export default function DepartureStep({ reason, isChecking, onCheck, onSkip }) {
  return (
    <GateScreen {...EXPLANATIONS[reason]}>
      <Text color="muted">
        You still have your account, so you can join another crew or start your own.
      </Text>
      <Button label="Check for an invitation" isBusy={isChecking} onPress={onCheck} />
      <Button label="Set up my own company" variant="secondary" onPress={onSkip} />
    </GateScreen>
  );
}
