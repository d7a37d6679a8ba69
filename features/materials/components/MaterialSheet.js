import { StyleSheet } from 'react-native';
import Chip from '../../../components/Chip';
import FormNumberField from '../../../components/forms/FormNumberField';
import FormSheet from '../../../components/forms/FormSheet';
import FormTextField from '../../../components/forms/FormTextField';
import Row from '../../../components/Row';
import { createFormSchema } from '../../../domain/createFormSchema';
import { useAddedHint } from '../../../hooks/useAddedHint';
import { useDeleteWithUndo } from '../../../hooks/useDeleteWithUndo';
import { useUser } from '../../../hooks/useRecords';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { pickFields } from '../../../utils/collections';
import { addMaterial, updateMaterial } from '../services/materialCommands';

const FIELD_NAMES = ['name', 'qty', 'unit'];
const SCHEMA = createFormSchema('materialItems', FIELD_NAMES);
const NEW_MATERIAL = { name: '', qty: 1, unit: 'each' };
const COMMON_UNITS = {
  metric: ['each', 'm', 'm²', 'box', 'L'],
  imperial: ['each', 'ft', 'ft²', 'box', 'gal'],
};

/** Edits `material`. Without one it adds to `project`, and stays open for the next material. */
export default function MaterialSheet({ project, material, onClose }) {
  const workspace = useWorkspace();
  const deleteWithUndo = useDeleteWithUndo();
  const units = COMMON_UNITS[useUser()?.units ?? 'metric'];
  const [hint, confirmAdded] = useAddedHint();

  async function saveMaterial(values, changedValues) {
    if (material) {
      await updateMaterial(workspace, material, changedValues);
      onClose();
    } else {
      await addMaterial(workspace, project, values);
      confirmAdded(values.name);
      form.reset(NEW_MATERIAL, { keepFieldsRef: true });
      form.setFocus('name');
    }
  }

  const form = useSchemaForm({
    schema: SCHEMA,
    defaultValues: material ? pickFields(material, FIELD_NAMES) : NEW_MATERIAL,
    onSubmit: saveMaterial,
  });

  return (
    <FormSheet
      form={form}
      title={material ? 'Edit material' : 'Add materials'}
      submitLabel={material ? 'Save' : 'Add to list'}
      deleteLabel="Delete material"
      onDelete={material && (() => deleteWithUndo('materialItems', material, material.name))}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="name"
        label="Material"
        hint={hint}
        autoFocus={!material}
        nextName="qty"
      />
      <Row gap="md" align="flex-start">
        <FormNumberField form={form} name="qty" label="Quantity" style={styles.half} />
        <FormTextField
          form={form}
          name="unit"
          label="Unit"
          autoCapitalize="none"
          selectTextOnFocus
          style={styles.half}
          onSubmitEditing={form.submit}
        />
      </Row>
      <Row wraps style={styles.units}>
        {units.map((unit) => (
          <Chip
            key={unit}
            label={unit}
            onPress={() => form.setValue('unit', unit, { shouldDirty: true })}
          />
        ))}
      </Row>
    </FormSheet>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 }, units: { rowGap: 0 } });
