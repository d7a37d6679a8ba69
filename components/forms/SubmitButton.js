import { useFormState } from 'react-hook-form';
import Button from '../Button';
import Notice from '../Notice';

/** Submits a `useSchemaForm` form, and shows above itself why a submit failed. */
export default function SubmitButton({ form, label = 'Save', variant = 'success', ...props }) {
  const { isSubmitting, errors } = useFormState({ control: form.control });
  return (
    <>
      {errors.root && <Notice kind="error" message={errors.root.message} />}
      <Button
        label={label}
        variant={variant}
        isBusy={isSubmitting}
        onPress={form.submit}
        {...props}
      />
    </>
  );
}
