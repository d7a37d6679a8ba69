import { useController } from 'react-hook-form';
import TextField from './TextField';

const INPUT_KINDS = {
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { keyboardType: 'email-address', autoCapitalize: 'none', autoCorrect: false },
  phone: { keyboardType: 'phone-pad' },
};

/** `kind` ('name', 'email', 'phone') sets the keyboard. The return key focuses the field `nextName`. */
export default function FormTextField({ form, name, kind, nextName, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  const nextProps = nextName && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...INPUT_KINDS[kind]}
      {...nextProps}
      {...props}
    />
  );
}
