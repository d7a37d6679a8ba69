import { selectNewestUpdate } from '../../../domain/statusUpdates';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMemberName, useStableSelector } from '../../../hooks/useRecords';
import { joinCaption } from '../../../utils/text';

/** Who last set the task's status and when, or undefined when no one has. */
export function useStatusHistory(task) {
  const { formatDateTime } = useFormatters();
  const update = useStableSelector((state) => selectNewestUpdate(state, task));
  const memberName = useMemberName(update?.ownerId);
  return update && joinCaption(`Last set by ${memberName}`, formatDateTime(update.changedAt));
}
