import { useState } from 'react';
import Card from '../../../components/Card';
import FormSheet from '../../../components/forms/FormSheet';
import FormTextField from '../../../components/forms/FormTextField';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import { createFormSchema } from '../../../domain/createFormSchema';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { saveReviewNotes } from '../services/completionCommands';

const SCHEMA = createFormSchema('feedback', ['reviewNotes']);

function ReviewNotesSheet({ project, reviewNotes, onClose }) {
  const workspace = useWorkspace();
  const form = useSchemaForm({
    schema: SCHEMA,
    defaultValues: { reviewNotes },
    onSubmit: async (values, changedValues) => {
      await saveReviewNotes(workspace, project, changedValues);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title="Final review" onClose={onClose}>
      <FormTextField
        form={form}
        name="reviewNotes"
        label="Your notes"
        hint="Never shown to your crew or in the handover PDF."
        multiline
        autoFocus
      />
    </FormSheet>
  );
}

export default function ReviewNotesSection({ project, feedback, canManage }) {
  const [isEditing, setIsEditing] = useState(false);
  const reviewNotes = feedback?.reviewNotes ?? '';
  if (!canManage && !reviewNotes) return null;
  const actionLabel = reviewNotes ? 'Edit' : 'Add';
  return (
    <Section
      title="Final review"
      detail="Only you see this"
      action={
        canManage && {
          label: actionLabel,
          accessibilityLabel: `${actionLabel} review notes`,
          onPress: () => setIsEditing(true),
        }
      }
    >
      <Card isPadded>
        <Text color={reviewNotes ? 'body' : 'muted'}>
          {reviewNotes || 'What went well, what overran, and what you’d price differently.'}
        </Text>
      </Card>
      {isEditing && (
        <ReviewNotesSheet
          project={project}
          reviewNotes={reviewNotes}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Section>
  );
}
