import { useState } from 'react';
import { useController } from 'react-hook-form';
import { parseNumberInput } from '../../domain/numberInput';
import { useFormatters } from '../../hooks/useFormatters';
import FormTextField from './FormTextField';

/**
 * The form value is a number, null when empty, or the raw text when it is not a number. The field
 * shows the parsed value once it loses focus.
 */
export default function FormNumberField({
  form,
  name,
  parseText = parseNumberInput,
  maxFractionDigits = 10,
  ...props
}) {
  const { languageTag, formatNumber } = useFormatters();
  const { value, onChange } = useController({ control: form.control, name }).field;
  const [draft, setDraft] = useState(null);
  const formattedText =
    typeof value === 'number' ? formatNumber(value, maxFractionDigits) : (value ?? '');

  function handleChangeText(text) {
    const nextValue = text.trim() === '' ? null : (parseText(text, languageTag) ?? text);
    setDraft({ text, value: nextValue });
    onChange(nextValue);
  }

  return (
    <FormTextField
      form={form}
      name={name}
      keyboardType="decimal-pad"
      selectTextOnFocus
      value={draft && draft.value === value ? draft.text : formattedText}
      onChangeText={handleChangeText}
      onBlur={() => setDraft(null)}
      {...props}
    />
  );
}
