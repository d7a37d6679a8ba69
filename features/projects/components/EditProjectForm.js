import FormScreen from '../../../components/forms/FormScreen';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { updateProject } from '../services/projectCommands';
import { getProjectValues, PROJECT_SCHEMA } from '../services/projectFormSchema';
import ProjectFields from './ProjectFields';

export default function EditProjectForm({ project, onSaved }) {
  const workspace = useWorkspace();
  const form = useSchemaForm({
    schema: PROJECT_SCHEMA,
    defaultValues: getProjectValues(project),
    onSubmit: async (values, changedValues) => {
      await updateProject(workspace, project.id, changedValues);
      onSaved();
    },
  });
  return (
    <FormScreen form={form} title="Edit project">
      <ProjectFields form={form} />
    </FormScreen>
  );
}
