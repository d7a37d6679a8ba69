import { useState } from 'react';
import TextButton from '../../../components/TextButton';
import { useToast } from '../../../hooks/useToast';
import RemoveMemberSheet from './RemoveMemberSheet';

function getWording({ name, member }) {
  if (member.status === 'invited') {
    return {
      confirmLabel: 'Cancel invite',
      title: 'Cancel this invite?',
      message: `${name} won’t be able to join, and comes off any projects and tasks.`,
      toastMessage: 'Invite cancelled',
    };
  }
  return {
    confirmLabel: 'Remove from team',
    title: `Remove ${name}?`,
    message:
      'They lose access straight away and come off their projects and tasks. A running timer stops. Their logged hours and photos stay, under their name.',
    toastMessage: `Removed ${name}`,
  };
}

export default function RemoveCollaboratorButton({ contact, onRemoved }) {
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { toastMessage, ...wording } = getWording(contact);

  function handleRemoved() {
    showToast({ message: toastMessage });
    onRemoved();
  }

  return (
    <>
      <TextButton
        label={wording.confirmLabel}
        icon="person-remove-outline"
        color="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <RemoveMemberSheet
          {...wording}
          memberId={contact.id}
          onRemoved={handleRemoved}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
