import FormScreen from '../../../components/forms/FormScreen';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { useProjectLimit } from '../hooks/useProjectLimit';
import { locateAddress } from '../services/locateAddress';
import { createProject } from '../services/projectCommands';
import { getNewProjectValues, PROJECT_SCHEMA } from '../services/projectFormSchema';
import ProjectFields from './ProjectFields';

/** `coordinate` is a pin dropped on the map, if any. `onCreated` receives the project's id. */
export default function NewProjectForm({ coordinate, onCreated }) {
  const workspace = useWorkspace();
  const { checkProjectLimit, upgradeSheet } = useProjectLimit();

  async function saveProject(values) {
    // Another device can take the last free project while this form is open.
    if (!checkProjectLimit()) return;
    const site = values.coordinate
      ? values
      : await locateAddress(workspace.services.geocoder, values.address);
    if (site.coordinate) {
      onCreated(await createProject(workspace, { ...values, ...site }));
    } else {
      form.setError('address', { message: site.message }, { shouldFocus: true });
    }
  }

  const form = useSchemaForm({
    schema: PROJECT_SCHEMA,
    defaultValues: getNewProjectValues(coordinate),
    onSubmit: saveProject,
  });

  return (
    <FormScreen form={form} title="New project" submitLabel="Create project">
      <ProjectFields form={form} />
      {upgradeSheet}
    </FormScreen>
  );
}
