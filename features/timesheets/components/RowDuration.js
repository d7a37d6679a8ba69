import Text from '../../../components/Text';
import { formatDuration } from '../../../domain/timeEntries';

/** The hours at the end of a row. Its growth is capped, so large text leaves room for the title. */
export default function RowDuration({ minutes }) {
  return (
    <Text variant="chip" weight="semibold" isTabular maxFontSizeMultiplier={1.3}>
      {formatDuration(minutes)}
    </Text>
  );
}
