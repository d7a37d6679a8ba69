import ConfirmSheet from './ConfirmSheet';

export default function DiscardSheet({ onDiscard, onClose }) {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you typed hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
