import FormChipField from '../../../components/forms/FormChipField';
import FormSheet from '../../../components/forms/FormSheet';
import FormTextField from '../../../components/forms/FormTextField';
import Text from '../../../components/Text';
import { createFormSchema } from '../../../domain/createFormSchema';
import { LINE_KINDS } from '../../../domain/quotes';
import { useDeleteWithUndo } from '../../../hooks/useDeleteWithUndo';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { pickFields } from '../../../utils/collections';
import { addPriceBookItem, updatePriceBookItem } from '../services/priceBookCommands';
import UnitPriceFields from './UnitPriceFields';

const NEW_ITEM = { kind: 'service', description: '', unit: '', unitPrice: null };
const FIELD_NAMES = Object.keys(NEW_ITEM);
const SCHEMA = createFormSchema('priceBookItems', FIELD_NAMES);

/** Edits `item`, or without one adds to the price book. */
export default function ItemSheet({ item, currency, onClose }) {
  const workspace = useWorkspace();
  const deleteWithUndo = useDeleteWithUndo();
  const form = useSchemaForm({
    schema: SCHEMA,
    defaultValues: item ? pickFields(item, FIELD_NAMES) : NEW_ITEM,
    async onSubmit(values, changedValues) {
      if (item) await updatePriceBookItem(workspace, item, changedValues);
      else await addPriceBookItem(workspace, values);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={item ? 'Edit item' : 'Add item'}
      deleteLabel="Delete item"
      onDelete={item && (() => deleteWithUndo('priceBookItems', item, item.description))}
      onClose={onClose}
    >
      <FormChipField form={form} name="kind" label="Type" options={LINE_KINDS} />
      <FormTextField form={form} name="description" label="Description" nextName="unitPrice" />
      <UnitPriceFields form={form} currency={currency} />
      {item && <Text variant="caption">Quotes you’ve already written keep their prices.</Text>}
    </FormSheet>
  );
}
