import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import ChipGroup from '../../../components/ChipGroup';
import FormNumberField from '../../../components/forms/FormNumberField';
import FormTextField from '../../../components/forms/FormTextField';
import Row from '../../../components/Row';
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
  return (
    <>
      <Row align="flex-start">
        {hasQuantity && (
          <FormNumberField
            form={form}
            name="qty"
            label="Quantity"
            nextName="unitPrice"
            style={styles.narrow}
          />
        )}
        <FormTextField
          form={form}
          name="unit"
          label="Unit"
          autoCapitalize="none"
          autoCorrect={false}
          nextName="unitPrice"
          style={styles.narrow}
        />
        <FormNumberField
          form={form}
          name="unitPrice"
          label="Unit price"
          suffix={currency}
          style={styles.wide}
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

const styles = StyleSheet.create({ narrow: { flex: 2 }, wide: { flex: 3.4 } });
