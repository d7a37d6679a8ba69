import { useEffect, useState } from 'react';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import OfflineNotice from '../../../components/OfflineNotice';
import TextButton from '../../../components/TextButton';
import { useRequest } from '../../../hooks/useRequest';
import { useSessionState } from '../../../hooks/useSession';
import { requireVerifiedEmail, sendVerificationMail } from '../services/invitationCommands';
import GateScreen from './GateScreen';

export default function VerifyEmailStep({ onVerified, onSkip }) {
  const email = useSessionState().account?.email;
  const [hasSent, setHasSent] = useState(false);
  const send = useRequest(sendVerificationMail, { onSuccess: () => setHasSent(true) });
  const check = useRequest(requireVerifiedEmail, { onSuccess: () => onVerified() });
  const errorMessage = send.errorMessage ?? check.errorMessage;
  const sendLink = send.run;
  useEffect(() => sendLink(), [sendLink]);
  return (
    <GateScreen
      title="Confirm your email"
      subtitle={`An invitation is waiting. To see it, confirm that ${email} is yours.`}
    >
      {hasSent && !send.isPending && (
        <Notice
          icon="mail-outline"
          message="Link sent. Open it, then come back here. Check your junk folder too."
        />
      )}
      <OfflineNotice message="This step needs a connection." />
      {errorMessage && <Notice kind="error" message={errorMessage} />}
      <Button label="I’ve confirmed it" isBusy={check.isPending} onPress={check.run} />
      <Button
        label={hasSent ? 'Send it again' : 'Email me a link'}
        variant="secondary"
        isBusy={send.isPending}
        onPress={send.run}
      />
      <TextButton label="Set up my own company instead" onPress={onSkip} />
    </GateScreen>
  );
}
