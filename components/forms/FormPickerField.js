import { useState } from 'react';
import { useController } from 'react-hook-form';
import PickerSheet from '../sheets/PickerSheet';
import SelectField from './SelectField';

/** The form value is the id of one of `options`, or null when `isOptional` and unset. */
export default function FormPickerField({
  form,
  name,
  label,
  options,
  isOptional = false,
  onSelect,
  ...props
}) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(option) {
    setIsOpen(false);
    field.onChange(option.id);
    onSelect?.(option);
  }

  return (
    <>
      <SelectField
        label={label}
        text={options.find((option) => option.id === field.value)?.label}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => field.onChange(null) : undefined}
        {...props}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          options={options}
          selectedIds={[field.value]}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
