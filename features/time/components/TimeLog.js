import { useMemo } from 'react';
import Button from '../../../components/Button';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import ProjectSubscreen from '../../../components/ProjectSubscreen';
import { useFormatters } from '../../../hooks/useFormatters';
import { useProjectAccess } from '../../../hooks/useProjectAccess';
import { useRecords } from '../../../hooks/useRecords';
import { useRecordSheet } from '../../../hooks/useRecordSheet';
import { useWorkspace } from '../../../hooks/useSession';
import { listTimeLogItems } from '../services/timeLog';
import MemberTotals from './MemberTotals';
import TimeEntryRow from './TimeEntryRow';
import TimeEntrySheet from './TimeEntrySheet';

export default function TimeLog({ project }) {
  const { uid } = useWorkspace();
  const formatters = useFormatters();
  const { isOwner, canContribute } = useProjectAccess(project);
  const entries = useRecords('timeEntries', project.id);
  const items = useMemo(() => listTimeLogItems(entries, formatters), [entries, formatters]);
  const sheet = useRecordSheet(entries);

  const renderRow = ({ entry, durationMinutes }) => (
    <TimeEntryRow
      entry={entry}
      durationMinutes={durationMinutes}
      onEdit={canContribute && entry.ownerId === uid && sheet.openRecord}
    />
  );

  return (
    <ProjectSubscreen
      project={project}
      title="Time log"
      footer={canContribute && <Button label="Add time" icon="add" onPress={sheet.openNewRecord} />}
    >
      <CardList
        items={items}
        renderRow={renderRow}
        ListHeaderComponent={
          entries.length > 0 ? (
            <MemberTotals
              title={isOwner ? 'Total on this project' : 'Your time on this project'}
              entries={entries}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="time-outline"
            tone="orange"
            title="No time logged"
            message={canContribute && 'Start the timer when you arrive, or add hours afterwards.'}
          />
        }
      />
      {canContribute && sheet.isOpen && (
        <TimeEntrySheet project={project} entry={sheet.record} onClose={sheet.close} />
      )}
    </ProjectSubscreen>
  );
}
