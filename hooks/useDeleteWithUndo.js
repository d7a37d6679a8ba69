import { useCallback } from 'react';
import { deleteRecord, restoreRecord } from '../domain/records/changes';
import { useCommand } from './useCommand';
import { useToast } from './useToast';

const commitCommand = ({ store }, command) => store.commit(command);

/** Returns `deleteWithUndo(collection, record, name)`, where `name` is what the user calls it. */
export function useDeleteWithUndo() {
  const commit = useCommand(commitCommand);
  const showToast = useToast();
  return useCallback(
    async (collection, record, name) => {
      const result = await commit({
        label: `Delete “${name}”`,
        changes: [deleteRecord(collection, record)],
      });
      const undo = () =>
        commit({ label: `Restore “${name}”`, changes: [restoreRecord(collection, record)] });
      if (result.isSuccess)
        showToast({ message: `Deleted “${name}”`, action: { label: 'Undo', onPress: undo } });
      return result;
    },
    [commit, showToast],
  );
}
