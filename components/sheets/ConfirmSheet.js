import Button from '../Button';
import Text from '../Text';
import Sheet from './Sheet';

/** Asks before something that cannot be undone. */
export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  variant = 'danger',
  isBusy,
  onConfirm,
  onClose,
}) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="secondary">{message}</Text>
      <Button label={confirmLabel} variant={variant} isBusy={isBusy} onPress={onConfirm} />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
