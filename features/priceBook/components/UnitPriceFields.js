import { useWatch } from 'react-hook-form';
import ChipGroup from '../../../components/ChipGroup';
import FormNumberField from '../../../components/forms/FormNumberField';
import FormTextField from '../../../components/forms/FormTextField';
import Row from '../../../components/Row';
import { useFontScale } from '../../../hooks/useFontScale';
import { useUser } from '../../../hooks/useRecords';

const UNITS = {
  metric: {
    service: ['h', 'day', 'job', 'each', 'm²'],
    material: ['each', 'm', 'm²', 'L', 'box'],
  },
  imperial: {
    service: ['h', 'day', 'job', 'each', 'ft²'],
    material: ['each', 'ft', 'ft²', 'gal', 'box'],
  },
};

/** The form's `unit` and `unitPrice`, after `qty` with `hasQuantity`, and common units for its `kind`. */
export default function UnitPriceFields({ form, currency, hasQuantity }) {
  const system = useUser()?.units ?? 'metric';
  const [kind, unit] = useWatch({ control: form.control, name: ['kind', 'unit'] });
  // With large text the price wraps onto its own row.
  const fontScale = useFontScale();
  const narrowStyle = { flexGrow: 2, flexBasis: 70 * fontScale };
  const wideStyle = { flexGrow: 3, flexBasis: 120 * fontScale };
  return (
    <>
      <Row align="flex-start" wraps>
        {hasQuantity && (
          <FormNumberField
            form={form}
            name="qty"
            label="Quantity"
            nextName="unitPrice"
            style={narrowStyle}
          />
        )}
        <FormTextField
          form={form}
          name="unit"
          label="Unit"
          autoCapitalize="none"
          autoCorrect={false}
          nextName="unitPrice"
          style={narrowStyle}
        />
        <FormNumberField
          form={form}
          name="unitPrice"
          label="Unit price"
          suffix={currency}
          style={wideStyle}
          onSubmitEditing={form.submit}
        />
      </Row>
      <ChipGroup
        label="Common units"
        options={UNITS[system][kind].map((id) => ({ id, label: id }))}
        value={unit}
        onChange={(value) => form.setValue('unit', value, { shouldDirty: true })}
      />
    </>
  );
}
