import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import Footer from '../Footer';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';
import ScrollContent from '../ScrollContent';
import DiscardSheet from '../sheets/DiscardSheet';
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
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (form.getIsSubmitting()) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollContent gap="lg" scrollEnabled={isScrollEnabled}>
        {children}
      </ScrollContent>
      <Footer>
        <SubmitButton form={form} label={submitLabel} variant={submitVariant} />
      </Footer>
      {blockedAction && (
        <DiscardSheet
          onDiscard={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
