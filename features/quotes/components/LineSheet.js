import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import FormChipField from '../../../components/forms/FormChipField';
import FormSheet from '../../../components/forms/FormSheet';
import FormSwitchField from '../../../components/forms/FormSwitchField';
import FormTextField from '../../../components/forms/FormTextField';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { createFormSchema } from '../../../domain/createFormSchema';
import { LINE_FIELD_NAMES, LINE_KINDS } from '../../../domain/quotes';
import { calculateLineTotal } from '../../../domain/quoteTotals';
import { useCommand } from '../../../hooks/useCommand';
import { usePriceFormatters } from '../../../hooks/usePriceFormatters';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { useToast } from '../../../hooks/useToast';
import { pickFields } from '../../../utils/collections';
import ItemSuggestions from '../../priceBook/components/ItemSuggestions';
import UnitPriceFields from '../../priceBook/components/UnitPriceFields';
import { addLine, deleteLine, restoreLine, updateLine } from '../services/lineCommands';

const SCHEMA = createFormSchema('quoteLines', LINE_FIELD_NAMES).extend({
  updatesPriceBook: z.boolean(),
});
const AMOUNT_SCHEMA = createFormSchema('quoteLines', ['qty', 'unitPrice']);
const NEW_LINE = { description: '', qty: 1, unit: '', unitPrice: null };

function LineTotal({ form, currency }) {
  const { formatAmount } = usePriceFormatters(currency);
  const [qty, unitPrice] = useWatch({ control: form.control, name: ['qty', 'unitPrice'] });
  const { success, data } = AMOUNT_SCHEMA.safeParse({ qty, unitPrice });
  return (
    <Row accessible justify="space-between">
      <Text color="secondary">Line total</Text>
      <Text variant="heading" isTabular>
        {success ? formatAmount(calculateLineTotal(data, currency)) : '–'}
      </Text>
    </Row>
  );
}

/** Edits `line`, or without one adds a line of `kind` to the draft in `view`. */
export default function LineSheet({ view, line, kind = line.kind, onClose }) {
  const { target, usesPriceBook } = view;
  const { currency } = view.details;
  const workspace = useWorkspace();
  const showToast = useToast();
  const remove = useCommand(deleteLine);
  const restore = useCommand(restoreLine);
  const form = useSchemaForm({
    schema: SCHEMA,
    defaultValues: {
      ...(line ? pickFields(line, LINE_FIELD_NAMES) : { ...NEW_LINE, kind }),
      updatesPriceBook: usesPriceBook,
    },
    async onSubmit({ updatesPriceBook, ...fields }, changedValues) {
      const changedFields = pickFields(changedValues, LINE_FIELD_NAMES);
      if (line) await updateLine(workspace, line, changedFields, { updatesPriceBook });
      else await addLine(workspace, target, fields, { updatesPriceBook });
      onClose();
    },
  });

  async function deleteWithUndo() {
    if (!(await remove(line)).isSuccess) return;
    const action = { label: 'Undo', onPress: () => restore(line) };
    showToast({ message: `Deleted “${line.description}”`, action });
  }

  function applySuggestion(item) {
    for (const name of ['description', 'unit', 'unitPrice']) {
      form.setValue(name, item[name], { shouldDirty: true, shouldValidate: true });
    }
    form.setFocus('qty');
  }

  return (
    <FormSheet
      form={form}
      title={line ? 'Edit line' : `Add ${kind}`}
      deleteLabel="Delete line"
      onDelete={line && deleteWithUndo}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="description"
        label="Description"
        nextName="qty"
        autoFocus={!line}
      />
      {usesPriceBook && (
        <ItemSuggestions form={form} currency={currency} onSelect={applySuggestion} />
      )}
      <UnitPriceFields form={form} currency={currency} hasQuantity />
      {line && <FormChipField form={form} name="kind" label="Section" options={LINE_KINDS} />}
      {usesPriceBook && (
        <FormSwitchField form={form} name="updatesPriceBook" label="Remember in price book" />
      )}
      <LineTotal form={form} currency={currency} />
    </FormSheet>
  );
}
