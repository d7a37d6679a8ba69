import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import OfflineNotice from '../../../components/OfflineNotice';
import Sheet from '../../../components/sheets/Sheet';
import Text from '../../../components/Text';
import { useRequest } from '../../../hooks/useRequest';
import { useIsOffline } from '../../../hooks/useSyncStatus';
import { removeMember } from '../services/teamCommands';

/** Confirms a removal, the cancelling of an invite, or leaving. `children` follow the message. */
export default function RemoveMemberSheet({
  memberId,
  title,
  message,
  confirmLabel,
  onRemoved,
  onClose,
  children,
}) {
  const isOffline = useIsOffline();
  const request = useRequest(removeMember, { onSuccess: onRemoved });
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="secondary">{message}</Text>
      {children}
      <OfflineNotice message="This needs a connection." />
      {request.errorMessage && <Notice kind="error" message={request.errorMessage} />}
      <Button
        label={confirmLabel}
        variant="danger"
        isBusy={request.isPending}
        disabled={isOffline}
        onPress={() => request.run(memberId)}
      />
      <Button label="Not now" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
