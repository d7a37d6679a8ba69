import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import OfflineNotice from '../../../components/OfflineNotice';
import { useRequest } from '../../../hooks/useRequest';
import { useIsOffline } from '../../../hooks/useSyncStatus';
import { useToast } from '../../../hooks/useToast';
import { describeInviteAge } from '../services/describeInviteAge';
import { inviteCollaborator } from '../services/teamCommands';

const DELIVERY_FAILURE =
  'The invite email couldn’t be delivered. If the address is wrong, cancel and invite again. If it’s right, they can still join by signing up with it.';

export default function InviteStatus({ member }) {
  const isOffline = useIsOffline();
  const showToast = useToast();
  const resend = useRequest(inviteCollaborator, {
    onSuccess: ({ isDelivered }) =>
      showToast({
        message: isDelivered ? 'Invite sent again' : 'It still couldn’t be delivered.',
        isError: !isDelivered,
      }),
  });
  return (
    <>
      {member.hasDeliveryFailed ? (
        <Notice kind="error" message={DELIVERY_FAILURE} />
      ) : (
        <Notice
          icon="mail-outline"
          message={`${describeInviteAge(member)}. They join by signing up with this address. You can put them on projects now.`}
        />
      )}
      <OfflineNotice message="Resending needs a connection." />
      {resend.errorMessage && <Notice kind="error" message={resend.errorMessage} />}
      <Button
        label="Resend invite"
        icon="paper-plane-outline"
        variant="secondary"
        isBusy={resend.isPending}
        disabled={isOffline}
        onPress={() => resend.run(member.email)}
      />
    </>
  );
}
