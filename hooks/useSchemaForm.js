import { zodResolver } from '@hookform/resolvers/zod';
import isDeepEqual from 'fast-deep-equal';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useErrorMessage } from './useErrorMessage';

/**
 * A react-hook-form form with `submit()`, which calls `onSubmit(values, changedValues)`. Save an
 * edit from `changedValues`, so it cannot undo what another device changed while the form was open.
 * If `onSubmit` throws, the typed values stay and SubmitButton shows the message.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit }) {
  const [initialValues] = useState(defaultValues);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: initialValues });
  const describeError = useErrorMessage();
  const isSubmitting = useRef(false);

  const pickChangedValues = (values) =>
    Object.fromEntries(
      Object.entries(values).filter(([name, value]) => !isDeepEqual(value, initialValues[name])),
    );

  async function submit() {
    // The return key and a second tap can both arrive before the button disables.
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    await form
      .handleSubmit((values) => onSubmit(values, pickChangedValues(values)))()
      .catch((error) => form.setError('root', { message: describeError(error) }));
    isSubmitting.current = false;
  }

  return { ...form, submit, getIsSubmitting: () => isSubmitting.current };
}
