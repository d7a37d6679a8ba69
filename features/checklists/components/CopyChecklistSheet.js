import { useMemo } from 'react';
import EmptyState from '../../../components/EmptyState';
import PickerSheet from '../../../components/sheets/PickerSheet';
import SkeletonRows from '../../../components/SkeletonRows';
import { useCommand } from '../../../hooks/useCommand';
import { useAreAllProjectsLoaded } from '../../../hooks/useRecords';
import { useWorkspace } from '../../../hooks/useSession';
import { copyChecklist } from '../services/checklistCommands';
import { selectCopyOptions } from '../services/checklistLists';

export default function CopyChecklistSheet({ project, onClose }) {
  const { store } = useWorkspace();
  const isLoaded = useAreAllProjectsLoaded();
  const copy = useCommand(copyChecklist);
  const options = useMemo(
    () => (isLoaded ? selectCopyOptions(store.getState(), project.id) : []),
    [isLoaded, store, project.id],
  );

  function handleSelect({ checklist }) {
    onClose();
    copy(project, checklist);
  }

  return (
    <PickerSheet
      title="Copy a checklist"
      options={options}
      onSelect={handleSelect}
      onClose={onClose}
    >
      {!isLoaded && <SkeletonRows rowCount={2} />}
      {isLoaded && options.length === 0 && (
        <EmptyState
          icon="copy-outline"
          tone="grey"
          title="Nothing to copy yet"
          message="Your other projects have no checklists."
        />
      )}
    </PickerSheet>
  );
}
