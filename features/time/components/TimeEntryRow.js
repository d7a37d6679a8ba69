import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Avatar from '../../../components/Avatar';
import ListRow from '../../../components/ListRow';
import SyncBadge from '../../../components/SyncBadge';
import Text from '../../../components/Text';
import { formatDuration } from '../../../domain/timeEntries';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMemberName } from '../../../hooks/useRecords';
import { joinCaption } from '../../../utils/text';
import { formatPeriod } from '../services/timeLog';
import TimerClock from './TimerClock';

// The limit leaves room for the name and the period at the largest text size.
const DURATION_PROPS = { variant: 'chip', weight: 'semibold', maxFontSizeMultiplier: 1.4 };

/** `durationMinutes` is the part of `entry` on the day that it is listed under. */
function TimeEntryRow({ entry, durationMinutes, onEdit }) {
  const memberName = useMemberName(entry.ownerId);
  const period = formatPeriod(entry, useFormatters());
  return (
    <ListRow
      title={memberName}
      subtitle={joinCaption(period, entry.note)}
      subtitleLineCount={0}
      leading={<Avatar name={memberName} size={32} />}
      trailing={
        <View style={styles.trailing}>
          {entry.end === null ? (
            <TimerClock start={entry.start} color="success" {...DURATION_PROPS} />
          ) : (
            <Text isTabular {...DURATION_PROPS}>
              {formatDuration(durationMinutes)}
            </Text>
          )}
          <SyncBadge collection="timeEntries" id={entry.id} />
        </View>
      }
      onPress={onEdit ? () => onEdit(entry) : undefined}
    />
  );
}

export default memo(TimeEntryRow);

const styles = StyleSheet.create({ trailing: { alignItems: 'flex-end', gap: 2 } });
