import { useController } from 'react-hook-form';
import { z } from 'zod';
import Field from '../../../components/forms/Field';
import FormSheet from '../../../components/forms/FormSheet';
import FormTextField from '../../../components/forms/FormTextField';
import { createFormSchema } from '../../../domain/createFormSchema';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { saveClientFeedback } from '../services/completionCommands';
import RatingStars, { RATING_LABELS } from './RatingStars';

const SCHEMA = createFormSchema('feedback', ['comment']).extend({
  rating: z.int('Choose 1 to 5 stars.'),
});

function RatingField({ form, label }) {
  const { field, fieldState } = useController({ control: form.control, name: 'rating' });
  return (
    <Field
      label={label}
      hint={RATING_LABELS[field.value] ?? 'Tap a star.'}
      error={fieldState.error?.message}
    >
      <RatingStars rating={field.value} onChange={field.onChange} />
    </Field>
  );
}

export default function FeedbackSheet({ project, feedback, onClose }) {
  const workspace = useWorkspace();
  const form = useSchemaForm({
    schema: SCHEMA,
    defaultValues: { rating: feedback?.rating ?? null, comment: feedback?.comment ?? '' },
    onSubmit: async (values, changedValues) => {
      await saveClientFeedback(workspace, project, changedValues);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title="Client feedback" onClose={onClose}>
      <RatingField form={form} label={`How did ${project.clientName} rate the job?`} />
      <FormTextField form={form} name="comment" label="What they said (optional)" multiline />
    </FormSheet>
  );
}
