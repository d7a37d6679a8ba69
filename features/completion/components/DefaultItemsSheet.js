import FormSheet from '../../../components/forms/FormSheet';
import FormTextField from '../../../components/forms/FormTextField';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { useToast } from '../../../hooks/useToast';
import { updateCompany } from '../../company/services/companyCommands';
import { defaultItemsSchema } from '../services/defaultItemsSchema';

export default function DefaultItemsSheet({ items, onClose }) {
  const workspace = useWorkspace();
  const showToast = useToast();
  const form = useSchemaForm({
    schema: defaultItemsSchema,
    defaultValues: { handoverItems: items.join('\n') },
    onSubmit: async (values) => {
      await updateCompany(workspace, values);
      onClose();
      showToast({ message: 'Saved for your next handovers' });
    },
  });
  return (
    <FormSheet form={form} title="Standard handover list" onClose={onClose}>
      <FormTextField
        form={form}
        name="handoverItems"
        label="One item on each line"
        hint="Each new handover starts from this list. Checklists you have already started stay as they are."
        multiline
        numberOfLines={8}
      />
    </FormSheet>
  );
}
