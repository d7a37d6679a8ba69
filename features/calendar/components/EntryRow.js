import { memo } from 'react';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import SyncBadge from '../../../components/SyncBadge';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecord } from '../../../hooks/useRecords';
import { ENTRY_KINDS } from '../services/calendarEntries';
import { describeEntry } from '../services/describeEntry';

function EntryRow({ entry, currentDate, onOpen }) {
  const formatters = useFormatters();
  const project = useRecord('projects', entry.projectId);
  const { icon, tone } = ENTRY_KINDS[entry.kind];
  const { title, caption, isOverdue } = describeEntry(entry, project, { currentDate, formatters });
  return (
    <ListRow
      title={title}
      titleColor={entry.isDone ? 'muted' : 'title'}
      subtitle={caption}
      subtitleColor={isOverdue ? 'danger' : 'muted'}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={entry.kind === 'event' && <SyncBadge collection="events" id={entry.record.id} />}
      hasChevron
      onPress={() => onOpen(entry)}
    />
  );
}

export default memo(EntryRow);
