import { memo } from 'react';
import CheckButton from '../../../components/CheckButton';
import ListRow from '../../../components/ListRow';
import SyncBadge from '../../../components/SyncBadge';
import { selectNewestUpdate } from '../../../domain/statusUpdates';
import { useCommand } from '../../../hooks/useCommand';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMemberName, useStableSelector } from '../../../hooks/useRecords';
import { joinCaption } from '../../../utils/text';
import { toggleChecklistItem } from '../services/checklistCommands';

/** Pressing the text calls `onEdit(item)`, or without `onEdit` ticks the item. */
function ChecklistItemRow({ item, canTick, onEdit }) {
  const { formatDateTime } = useFormatters();
  const update = useStableSelector((state) => selectNewestUpdate(state, item));
  const memberName = useMemberName(update?.ownerId);
  const toggleItem = useCommand(toggleChecklistItem);
  const isDone = update?.status === 'done';
  const pressAction = onEdit || (canTick && toggleItem);
  return (
    <ListRow
      title={item.text}
      titleLineCount={0}
      subtitle={isDone && joinCaption(memberName, formatDateTime(update.changedAt))}
      leadingControl={
        <CheckButton
          status={isDone ? 'done' : 'todo'}
          label={item.text}
          disabled={!canTick}
          onPress={() => toggleItem(item)}
        />
      }
      trailing={<SyncBadge collection="checklistItems" id={item.id} />}
      onPress={pressAction ? () => pressAction(item) : undefined}
    />
  );
}

export default memo(ChecklistItemRow);
