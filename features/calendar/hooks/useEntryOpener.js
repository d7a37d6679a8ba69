import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useRecord } from '../../../hooks/useRecords';
import EventSheet from '../components/EventSheet';
import { ENTRY_KINDS } from '../services/calendarEntries';

/** `openEntry(entry)` leads to the entry's record. Render `sheet`, which shows an event. */
export function useEntryOpener() {
  const navigation = useNavigation();
  const [eventEntry, setEventEntry] = useState(null);
  const event = useRecord('events', eventEntry?.record.id, eventEntry?.projectId);

  const openEntry = useCallback(
    (entry) => {
      const { kind, projectId, record } = entry;
      const { collection } = ENTRY_KINDS[kind];
      if (kind === 'event') setEventEntry(entry);
      else if (!collection) navigation.navigate('Project', { projectId });
      else navigation.navigate('PlanningList', { projectId, collection, recordId: record.id });
    },
    [navigation],
  );

  const sheet = event && <EventSheet event={event} onClose={() => setEventEntry(null)} />;
  return { openEntry, sheet };
}
