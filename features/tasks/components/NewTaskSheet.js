import FormSheet from '../../../components/forms/FormSheet';
import { useAddedHint } from '../../../hooks/useAddedHint';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { addTask } from '../services/taskCommands';
import TaskFields, { TASK_SCHEMA } from './TaskFields';

/** Stays open after each task, with the keyboard, the assignee and the due date kept. */
export default function NewTaskSheet({ project, onClose }) {
  const workspace = useWorkspace();
  const [hint, confirmAdded] = useAddedHint('Add as many as you like, one after another.');
  const form = useSchemaForm({
    schema: TASK_SCHEMA,
    defaultValues: { title: '', assigneeId: null, due: null },
    onSubmit: async (values) => {
      await addTask(workspace, project.id, values);
      form.reset({ ...values, title: '' });
      confirmAdded(values.title);
    },
  });
  const titleProps = {
    hint,
    autoFocus: true,
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: form.submit,
  };
  return (
    <FormSheet form={form} title="New task" submitLabel="Add task" onClose={onClose}>
      <TaskFields form={form} project={project} titleProps={titleProps} />
    </FormSheet>
  );
}
