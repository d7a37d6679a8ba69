import { useState } from 'react';
import ChipGroup from '../../../components/ChipGroup';
import { selectProjectProgress } from '../../../domain/projectProgress';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useProjectAccess } from '../../../hooks/useProjectAccess';
import { useSelector } from '../../../hooks/useRecords';
import { useRecordSheet } from '../../../hooks/useRecordSheet';
import { useSortedTasks } from '../hooks/useSortedTasks';
import { isOwnTask } from '../services/taskAssignees';
import EditTaskSheet from './EditTaskSheet';
import NewTaskSheet from './NewTaskSheet';
import TaskDetailsSheet from './TaskDetailsSheet';
import TaskRow from './TaskRow';

const LIST = {
  collection: 'tasks',
  title: 'Tasks',
  itemName: 'task',
  icon: 'checkbox-outline',
  purpose: 'Break the job into steps to track its progress.',
  previewCount: 4,
};
const FILTERS = [
  { id: 'all', label: 'All' },
  { id: 'mine', label: 'Mine' },
];

// A component of its own, so that a status change renders this text and not the list.
function TaskProgressText({ projectId }) {
  const { doneCount, totalCount } = useSelector((state) => selectProjectProgress(state, projectId));
  return `${doneCount} of ${totalCount}`;
}

function TaskSheet({ project, task, onClose }) {
  const { canManage } = useProjectAccess(project);
  if (!task) return canManage && <NewTaskSheet project={project} onClose={onClose} />;
  const Sheet = canManage ? EditTaskSheet : TaskDetailsSheet;
  return <Sheet project={project} task={task} onClose={onClose} />;
}

export default function TaskList({ project, Layout, recordId }) {
  const { canManage, canContribute } = useProjectAccess(project);
  const currentDate = useCurrentDate();
  const tasks = useSortedTasks(project.id);
  const sheet = useRecordSheet(tasks, recordId);
  const [filterId, setFilterId] = useState('all');
  const visibleTasks = useSelector((state) =>
    filterId === 'mine' ? tasks.filter((task) => isOwnTask(state, task)) : tasks,
  );
  return (
    <Layout
      list={LIST}
      project={project}
      items={visibleTasks}
      detail={<TaskProgressText projectId={project.id} />}
      filter={<ChipGroup label="Show" options={FILTERS} value={filterId} onChange={setFilterId} />}
      noMatchesMessage={filterId === 'mine' && 'No tasks on this project are assigned to you.'}
      renderRow={(task) => (
        <TaskRow
          task={task}
          currentDate={currentDate}
          canSetStatus={canContribute}
          onOpen={sheet.openRecord}
        />
      )}
      onAdd={canManage ? sheet.openNewRecord : undefined}
    >
      {sheet.isOpen && <TaskSheet project={project} task={sheet.record} onClose={sheet.close} />}
    </Layout>
  );
}
