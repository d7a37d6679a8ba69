import FormChipField from '../../../components/forms/FormChipField';
import FormSheet from '../../../components/forms/FormSheet';
import { createFormSchema } from '../../../domain/createFormSchema';
import { resolveMemberId } from '../../../domain/members';
import { selectStatus } from '../../../domain/statusUpdates';
import { useDeleteWithUndo } from '../../../hooks/useDeleteWithUndo';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { useStatusHistory } from '../hooks/useStatusHistory';
import { updateTask } from '../services/taskCommands';
import TaskFields, { STATUS_OPTIONS, TASK_SCHEMA } from './TaskFields';

const SCHEMA = TASK_SCHEMA.extend(createFormSchema('statusUpdates', ['status']).shape);

export default function EditTaskSheet({ project, task, onClose }) {
  const workspace = useWorkspace();
  const deleteWithUndo = useDeleteWithUndo();
  const statusHistory = useStatusHistory(task);
  const state = workspace.store.getState();
  const form = useSchemaForm({
    schema: SCHEMA,
    defaultValues: {
      title: task.title,
      assigneeId: resolveMemberId(state, task.assigneeId),
      due: task.due,
      status: selectStatus(state, task),
    },
    onSubmit: async (values, changedValues) => {
      await updateTask(workspace, task, changedValues);
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title="Edit task"
      deleteLabel="Delete task"
      onDelete={() => deleteWithUndo('tasks', task, task.title)}
      onClose={onClose}
    >
      <TaskFields form={form} project={project} />
      <FormChipField
        form={form}
        name="status"
        label="Status"
        hint={statusHistory}
        options={STATUS_OPTIONS}
      />
    </FormSheet>
  );
}
