import { useFormState } from 'react-hook-form';
import Footer from '../Footer';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';
import ScrollContent from '../ScrollContent';
import DiscardGuard from './DiscardGuard';
import SubmitButton from './SubmitButton';

/** A long `useSchemaForm` form. Leaving it with changes asks first, except from its `onSubmit`. */
export default function FormScreen({
  form,
  title,
  submitLabel,
  submitVariant,
  isScrollEnabled = true,
  children,
}) {
  const { isDirty } = useFormState({ control: form.control });
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollContent gap="lg" scrollEnabled={isScrollEnabled}>
        {children}
      </ScrollContent>
      <Footer>
        <SubmitButton form={form} label={submitLabel} variant={submitVariant} />
      </Footer>
      <DiscardGuard isDirty={isDirty} getIsSaving={form.getIsSubmitting} />
    </Screen>
  );
}
