import { useController } from 'react-hook-form';
import { useFormatters } from '../../hooks/useFormatters';
import { getCurrentDate, parseDateString, toDateString } from '../../utils/dates';
import DateTimeField from './DateTimeField';

/** The form value is a YYYY-MM-DD string, or null when `isOptional` and unset. */
export default function FormDateField({ form, name, isOptional = false, ...props }) {
  const { formatDate } = useFormatters();
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <DateTimeField
      mode="date"
      date={parseDateString(field.value ?? getCurrentDate())}
      text={field.value && formatDate(field.value)}
      placeholder={isOptional ? 'None' : 'Choose'}
      error={fieldState.error?.message}
      onChange={(date) => field.onChange(toDateString(date))}
      onClear={isOptional ? () => field.onChange(null) : undefined}
      {...props}
    />
  );
}
