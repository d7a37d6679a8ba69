import { z } from 'zod';
import Button from '../../../components/Button';
import SubmitButton from '../../../components/forms/SubmitButton';
import Sheet from '../../../components/sheets/Sheet';
import Text from '../../../components/Text';
import { HOUR_MS } from '../../../domain/timeEntries';
import { INVALID_END_MESSAGE } from '../../../domain/timers';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStableSelector } from '../../../hooks/useRecords';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { selectProjectTitle, stopTimer } from '../services/timeCommands';
import DurationRow from './DurationRow';
import FormMomentField from './FormMomentField';

const SUGGESTED_DURATION_MS = 8 * HOUR_MS;

const createSchema = (entry) =>
  z.object({
    end: z
      .int()
      .gt(entry.start, INVALID_END_MESSAGE)
      .refine((end) => end <= Date.now(), 'The end can’t be in the future.'),
  });

export default function LongTimerSheet({ entry, onClose }) {
  const workspace = useWorkspace();
  const { formatDateTime } = useFormatters();
  const projectTitle = useStableSelector((state) => selectProjectTitle(state, entry.projectId));
  const form = useSchemaForm({
    schema: createSchema(entry),
    defaultValues: { start: entry.start, end: entry.start + SUGGESTED_DURATION_MS },
    onSubmit: ({ end }) => stopTimer(workspace, entry, end),
  });
  return (
    <Sheet title="When did you finish?" icon="time-outline" tone="yellow" onClose={onClose}>
      <Text color="secondary">
        Your timer on “{projectTitle}” has run for over 12 hours. Started:{' '}
        {formatDateTime(entry.start)}.
      </Text>
      <FormMomentField form={form} name="end" label="End" />
      <DurationRow form={form} />
      <SubmitButton form={form} label="Stop at this time" />
      <Button label="I’m still working" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
