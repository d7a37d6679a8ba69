import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import EmptyState from '../../../components/EmptyState';
import FormChipField from '../../../components/forms/FormChipField';
import FormNumberField from '../../../components/forms/FormNumberField';
import FormPickerField from '../../../components/forms/FormPickerField';
import FormSheet from '../../../components/forms/FormSheet';
import FormTextField from '../../../components/forms/FormTextField';
import Row from '../../../components/Row';
import Sheet from '../../../components/sheets/Sheet';
import { isProjectActive } from '../../../domain/stages';
import { useCompany, useRecords } from '../../../hooks/useRecords';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { useToast } from '../../../hooks/useToast';
import { sortItems } from '../../../utils/collections';
import { addResultToProject, resultSchema } from '../services/addResultToProject';

const DESTINATIONS = [
  { id: 'materials', label: 'Materials list', segment: 'overview' },
  { id: 'quote', label: 'Draft quote', segment: 'quote' },
];

function QuantityFields({ form, unit }) {
  const currency = useCompany()?.currency;
  const destination = useWatch({ control: form.control, name: 'destination' });
  return (
    <Row gap="md" align="flex-start">
      <FormNumberField form={form} name="qty" label="Quantity" suffix={unit} style={styles.half} />
      {destination === 'quote' && (
        <FormNumberField
          form={form}
          name="unitPrice"
          label="Unit price"
          hint="Optional"
          suffix={currency}
          style={styles.half}
        />
      )}
    </Row>
  );
}

function ResultSheet({ material, projects, onClose }) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const showToast = useToast();

  async function addResult(values) {
    const { id: projectId, title } = await addResultToProject(workspace, values);
    const { label, segment } = DESTINATIONS.find(({ id }) => id === values.destination);
    onClose();
    showToast({
      message: `Added to the ${label.toLowerCase()} of “${title}”`,
      action: {
        label: 'Open',
        onPress: () => navigation.navigate('Project', { projectId, segment }),
      },
    });
  }

  const form = useSchemaForm({
    schema: resultSchema,
    defaultValues: {
      ...material,
      projectId: projects.length === 1 ? projects[0].id : null,
      destination: 'materials',
      unitPrice: null,
    },
    onSubmit: addResult,
  });
  const options = projects.map(({ id, title, address }) => ({
    id,
    label: title,
    subtitle: address,
  }));
  return (
    <FormSheet form={form} title="Add to a project" submitLabel="Add" onClose={onClose}>
      <FormPickerField form={form} name="projectId" label="Project" options={options} />
      <FormChipField form={form} name="destination" label="Add to" options={DESTINATIONS} />
      <FormTextField form={form} name="description" label="Material" nextName="qty" />
      <QuantityFields form={form} unit={material.unit} />
    </FormSheet>
  );
}

/** `material` is a calculator's `{ description, qty, unit }`. */
export default function AddToProjectSheet({ material, onClose }) {
  const activeProjects = useRecords('projects').filter(isProjectActive);
  if (activeProjects.length === 0) {
    return (
      <Sheet title="Add to a project" onClose={onClose}>
        <EmptyState
          icon="map-outline"
          title="No open projects"
          message="Add a project on the Map tab, then come back. Your figures stay here."
        />
      </Sheet>
    );
  }
  const projects = sortItems(activeProjects, (project) => -project.createdAt);
  return <ResultSheet material={material} projects={projects} onClose={onClose} />;
}

const styles = StyleSheet.create({ half: { flex: 1 } });
