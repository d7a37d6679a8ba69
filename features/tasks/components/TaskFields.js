import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import Avatar from '../../../components/Avatar';
import FormDateField from '../../../components/forms/FormDateField';
import FormPickerField from '../../../components/forms/FormPickerField';
import FormTextField from '../../../components/forms/FormTextField';
import Row from '../../../components/Row';
import { createFormSchema } from '../../../domain/createFormSchema';
import { TASK_STATUSES } from '../../../domain/tasks';
import { useDeepSelector } from '../../../hooks/useDeepSelector';
import { listAssigneeOptions } from '../services/taskAssignees';

export const TASK_SCHEMA = createFormSchema('tasks', ['title', 'assigneeId', 'due']);

export const STATUS_OPTIONS = Object.entries(TASK_STATUSES).map(([id, { label }]) => ({
  id,
  label,
}));

function AssigneeField({ form, project }) {
  const assigneeId = useWatch({ control: form.control, name: 'assigneeId' });
  const members = useDeepSelector((state) => listAssigneeOptions(state, project, assigneeId));
  const options = members.map((option) => ({
    ...option,
    leading: <Avatar name={option.label} />,
  }));
  return (
    <FormPickerField
      form={form}
      name="assigneeId"
      label="Assigned to"
      placeholder="No one"
      options={options}
      isOptional
      style={styles.field}
    />
  );
}

/** `titleProps` go to the title's input. */
export default function TaskFields({ form, project, titleProps }) {
  return (
    <>
      <FormTextField
        form={form}
        name="title"
        label="Task"
        placeholder="What needs doing?"
        {...titleProps}
      />
      <Row gap="md" align="flex-start">
        <AssigneeField form={form} project={project} />
        <FormDateField form={form} name="due" label="Due" isOptional style={styles.field} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
