import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import DiscardSheet from '../sheets/DiscardSheet';
import Sheet from '../sheets/Sheet';
import TextButton from '../TextButton';
import SubmitButton from './SubmitButton';

/** A short `useSchemaForm` form. Closing it with changes asks first. `onDelete` adds a Delete button. */
export default function FormSheet({
  form,
  title,
  submitLabel,
  submitVariant,
  deleteLabel = 'Delete',
  onDelete,
  onClose,
  children,
}) {
  const { isDirty } = useFormState({ control: form.control });
  const [isConfirming, setIsConfirming] = useState(false);

  function handleDelete() {
    onClose();
    onDelete();
  }

  return (
    <>
      <Sheet
        title={title}
        isLocked={isDirty}
        onClose={isDirty ? () => setIsConfirming(true) : onClose}
      >
        {children}
        <SubmitButton form={form} label={submitLabel} variant={submitVariant} />
        {onDelete && (
          <TextButton
            label={deleteLabel}
            icon="trash-outline"
            color="danger"
            onPress={handleDelete}
          />
        )}
      </Sheet>
      {isConfirming && <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
