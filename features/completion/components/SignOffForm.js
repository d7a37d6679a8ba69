import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import FormDateField from '../../../components/forms/FormDateField';
import FormScreen from '../../../components/forms/FormScreen';
import FormTextField from '../../../components/forms/FormTextField';
import Notice from '../../../components/Notice';
import Text from '../../../components/Text';
import * as field from '../../../domain/fields';
import { selectFeedback, SIGN_OFF_STATEMENT } from '../../../domain/handover';
import { useStableSelector } from '../../../hooks/useRecords';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { getCurrentDate } from '../../../utils/dates';
import { saveSignOff } from '../services/completionCommands';
import SignatureField from './SignatureField';

const SCHEMA = z.object({
  signature: z.string('Sign in the box above.'),
  signerName: field.personName,
  signedDate: field.dateString.refine(
    (date) => date <= getCurrentDate(),
    'Choose today or an earlier date.',
  ),
});

export default function SignOffForm({ project }) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const feedback = useStableSelector((state) => selectFeedback(state, project.id));
  // Fixed at opening, so the notice does not appear as this form's own save closes it.
  const [previousSignerName] = useState(feedback?.signerName);
  const [isDrawing, setIsDrawing] = useState(false);
  const form = useSchemaForm({
    schema: SCHEMA,
    defaultValues: {
      signature: null,
      signerName: previousSignerName || project.clientName,
      signedDate: getCurrentDate(),
    },
    onSubmit: async (values) => {
      await saveSignOff(workspace, project, values);
      navigation.goBack();
    },
  });

  // On iOS, a stroke that starts near the left edge would swipe the screen away.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  return (
    <FormScreen
      form={form}
      title="Client sign-off"
      submitLabel="Save sign-off"
      isScrollEnabled={!isDrawing}
    >
      {Boolean(previousSignerName) && (
        <Notice message={`${previousSignerName} has already signed. Saving replaces that.`} />
      )}
      <Text color="secondary">
        <Text weight="semibold">{project.title}: </Text>
        {SIGN_OFF_STATEMENT}
      </Text>
      <SignatureField form={form} onDrawingChange={setIsDrawing} />
      <FormTextField form={form} name="signerName" label="Signed by" kind="name" />
      <FormDateField form={form} name="signedDate" label="Date" />
    </FormScreen>
  );
}
