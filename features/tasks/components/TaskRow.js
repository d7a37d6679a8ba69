import { memo } from 'react';
import Avatar from '../../../components/Avatar';
import CheckButton from '../../../components/CheckButton';
import ListRow from '../../../components/ListRow';
import SyncBadge from '../../../components/SyncBadge';
import { selectSyncState } from '../../../domain/records/selectors';
import { selectNewestUpdate } from '../../../domain/statusUpdates';
import { isTaskOverdue } from '../../../domain/tasks';
import { useCommand } from '../../../hooks/useCommand';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMemberName, useStableSelector } from '../../../hooks/useRecords';
import { describeTask } from '../services/describeTask';
import { advanceTaskStatus } from '../services/taskCommands';

/** The sync state of the task or, when that is saved, of its status. */
function TaskSyncBadge({ task, update }) {
  const isTaskSynced = useStableSelector((state) => !selectSyncState(state, 'tasks', task.id));
  return isTaskSynced && update ? (
    <SyncBadge collection="statusUpdates" id={update.id} />
  ) : (
    <SyncBadge collection="tasks" id={task.id} />
  );
}

function TaskRow({ task, currentDate, canSetStatus, onOpen }) {
  const { formatDate } = useFormatters();
  const update = useStableSelector((state) => selectNewestUpdate(state, task));
  const memberName = useMemberName(task.assigneeId);
  const advanceStatus = useCommand(advanceTaskStatus);
  const status = update?.status ?? 'todo';
  const caption = describeTask(task, update, { currentDate, formatDate });
  const assigneeText = task.assigneeId && `Assigned to ${memberName}`;
  return (
    <ListRow
      aria-label={[task.title, caption, assigneeText].filter(Boolean).join(', ')}
      title={task.title}
      titleColor={status === 'done' ? 'muted' : 'title'}
      subtitle={caption}
      subtitleColor={isTaskOverdue(task, status, currentDate) ? 'danger' : 'muted'}
      leadingControl={
        <CheckButton
          status={status}
          label={task.title}
          disabled={!canSetStatus}
          onPress={() => advanceStatus(task)}
        />
      }
      trailing={
        <>
          <TaskSyncBadge task={task} update={update} />
          {task.assigneeId && <Avatar name={memberName} size={30} />}
        </>
      }
      onPress={() => onOpen(task)}
    />
  );
}

export default memo(TaskRow);
