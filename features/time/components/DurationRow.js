import { useWatch } from 'react-hook-form';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { countMinutes, formatDuration } from '../../../domain/timeEntries';

/** The live length of a form's `start` to `end`, so that a wrong day is noticed before saving. */
export default function DurationRow({ form }) {
  const [start, end] = useWatch({ control: form.control, name: ['start', 'end'] });
  return (
    <Row justify="space-between" wraps>
      <Text color="secondary">Time worked</Text>
      <Text variant="section" isTabular>
        {end > start ? formatDuration(countMinutes({ start, end })) : '–'}
      </Text>
    </Row>
  );
}
