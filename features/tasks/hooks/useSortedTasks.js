import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { selectTable } from '../../../domain/records/selectors';
import { sortTasks } from '../../../domain/tasks';
import { useRecords } from '../../../hooks/useRecords';
import { useWorkspace } from '../../../hooks/useSession';

/**
 * Sorts by the statuses at the time the screen came into view. A status change therefore neither
 * moves a row from under the user's thumb nor renders the list.
 */
export function useSortedTasks(projectId) {
  const { store } = useWorkspace();
  const tasks = useRecords('tasks', projectId);
  const getStatusTable = useCallback(
    () => selectTable(store.getState(), 'statusUpdates', projectId),
    [store, projectId],
  );
  const [statusTable, setStatusTable] = useState(getStatusTable);
  useFocusEffect(useCallback(() => setStatusTable(getStatusTable()), [getStatusTable]));
  return useMemo(() => sortTasks(tasks, statusTable), [tasks, statusTable]);
}
