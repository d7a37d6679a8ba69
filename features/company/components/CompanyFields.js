import { useState } from 'react';
import { StyleSheet } from 'react-native';
import FormChipField from '../../../components/forms/FormChipField';
import FormNumberField from '../../../components/forms/FormNumberField';
import FormPickerField from '../../../components/forms/FormPickerField';
import FormTextField from '../../../components/forms/FormTextField';
import Row from '../../../components/Row';
import {
  getCountryCurrency,
  listCountryOptions,
  listCurrencyOptions,
} from '../../../domain/regions';
import { TRADES } from '../../../domain/trades';

export const COMPANY_FIELD_NAMES = ['name', 'trades', 'country', 'currency', 'taxRatePct'];

/** The fields that Company setup and Company details share. */
export default function CompanyFields({ form }) {
  const [countryOptions] = useState(listCountryOptions);
  const [currencyOptions] = useState(listCurrencyOptions);
  const selectCurrency = (country) =>
    form.setValue('currency', getCountryCurrency(country.id), {
      shouldDirty: true,
      shouldValidate: true,
    });
  return (
    <>
      <FormTextField
        form={form}
        name="name"
        label="Company name"
        kind="name"
        autoComplete="organization"
      />
      <FormChipField form={form} name="trades" label="Trades" options={TRADES} />
      <FormPickerField
        form={form}
        name="country"
        label="Country"
        options={countryOptions}
        onSelect={selectCurrency}
      />
      <Row gap="md" align="flex-start">
        <FormPickerField
          form={form}
          name="currency"
          label="Currency"
          options={currencyOptions}
          style={styles.column}
        />
        <FormNumberField
          form={form}
          name="taxRatePct"
          label="Tax rate"
          suffix="%"
          hint="0 if you charge none."
          style={styles.column}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
