import { StyleSheet } from 'react-native';
import FormChipField from '../../../components/forms/FormChipField';
import FormDateField from '../../../components/forms/FormDateField';
import FormSheet from '../../../components/forms/FormSheet';
import FormTextField from '../../../components/forms/FormTextField';
import Row from '../../../components/Row';
import { createFormSchema } from '../../../domain/createFormSchema';
import { useDeleteWithUndo } from '../../../hooks/useDeleteWithUndo';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { pickFields } from '../../../utils/collections';
import { PERMIT_STATUSES } from '../services/describePermits';
import { addPermit, updatePermit } from '../services/permitCommands';

const NEW_PERMIT = { type: '', reference: '', status: 'needed', expiry: null };
const FIELD_NAMES = Object.keys(NEW_PERMIT);
const SCHEMA = createFormSchema('permits', FIELD_NAMES);
const STATUS_OPTIONS = Object.entries(PERMIT_STATUSES).map(([id, { label }]) => ({ id, label }));

/** Edits `permit`, or without one adds a permit. */
export default function PermitSheet({ project, permit, onClose }) {
  const workspace = useWorkspace();
  const deleteWithUndo = useDeleteWithUndo();
  const form = useSchemaForm({
    schema: SCHEMA,
    defaultValues: pickFields(permit ?? NEW_PERMIT, FIELD_NAMES),
    onSubmit: async (values, changedValues) => {
      if (permit) await updatePermit(workspace, permit, changedValues);
      else await addPermit(workspace, project.id, values);
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={permit ? 'Edit permit' : 'New permit'}
      deleteLabel="Delete permit"
      onDelete={permit && (() => deleteWithUndo('permits', permit, permit.type))}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="type"
        label="Type of permit"
        placeholder="Such as a scaffold permit"
        nextName="reference"
      />
      <Row gap="md" align="flex-start">
        <FormTextField
          form={form}
          name="reference"
          label="Reference"
          autoCapitalize="characters"
          autoCorrect={false}
          style={styles.field}
        />
        <FormDateField form={form} name="expiry" label="Expires" isOptional style={styles.field} />
      </Row>
      <FormChipField form={form} name="status" label="Status" options={STATUS_OPTIONS} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
