import ChipGroup from '../../../components/ChipGroup';
import Field from '../../../components/forms/Field';
import DetailsSheet from '../../../components/sheets/DetailsSheet';
import { selectStatus } from '../../../domain/statusUpdates';
import { isTaskOverdue, TASK_STATUSES } from '../../../domain/tasks';
import { useCommand } from '../../../hooks/useCommand';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useFormatters } from '../../../hooks/useFormatters';
import { useProjectAccess } from '../../../hooks/useProjectAccess';
import { useMemberName, useStableSelector } from '../../../hooks/useRecords';
import { joinCaption } from '../../../utils/text';
import { useStatusHistory } from '../hooks/useStatusHistory';
import { setTaskStatus } from '../services/taskCommands';
import { STATUS_OPTIONS } from './TaskFields';

/** A task for someone who cannot edit it. On an open project they can still set its status. */
export default function TaskDetailsSheet({ project, task, onClose }) {
  const { canContribute } = useProjectAccess(project);
  const { formatDate } = useFormatters();
  const status = useStableSelector((state) => selectStatus(state, task));
  const isOverdue = isTaskOverdue(task, status, useCurrentDate());
  const assigneeName = useMemberName(task.assigneeId);
  const statusHistory = useStatusHistory(task);
  const setStatus = useCommand(setTaskStatus);
  const details = [
    { label: 'Task', value: task.title },
    { label: 'Assigned to', value: task.assigneeId ? assigneeName : 'No one' },
    {
      label: 'Due',
      value: task.due && joinCaption(formatDate(task.due), isOverdue && 'Overdue'),
      color: isOverdue ? 'danger' : 'title',
    },
    {
      label: 'Status',
      value: !canContribute && joinCaption(TASK_STATUSES[status].label, statusHistory),
    },
  ];
  return (
    <DetailsSheet
      title="Task details"
      icon="checkbox-outline"
      tone="green"
      details={details}
      onClose={onClose}
    >
      {canContribute && (
        <Field label="Status" hint={statusHistory}>
          <ChipGroup
            label="Status"
            options={STATUS_OPTIONS}
            value={status}
            onChange={(nextStatus) => setStatus(task, nextStatus)}
          />
        </Field>
      )}
    </DetailsSheet>
  );
}
