import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import FormDateField from '../../../components/forms/FormDateField';
import FormNumberField from '../../../components/forms/FormNumberField';
import FormPickerField from '../../../components/forms/FormPickerField';
import FormScreen from '../../../components/forms/FormScreen';
import FormSwitchField from '../../../components/forms/FormSwitchField';
import FormTextField from '../../../components/forms/FormTextField';
import Row from '../../../components/Row';
import { createFormSchema } from '../../../domain/createFormSchema';
import { DETAIL_FIELD_NAMES, getDefaultDetails } from '../../../domain/quotes';
import { listCurrencyOptions } from '../../../domain/regions';
import { useRecord } from '../../../hooks/useRecords';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { pickFields } from '../../../utils/collections';
import { getCurrentDate } from '../../../utils/dates';
import { updateQuoteDetails } from '../services/draftCommands';

const SCHEMA = createFormSchema('quotes', DETAIL_FIELD_NAMES)
  .extend({ savesDefaultTerms: z.boolean() })
  .refine(({ validUntil }) => validUntil >= getCurrentDate(), {
    path: ['validUntil'],
    message: 'Choose today or a later date.',
  });

/** Edits the draft at `target` (`{ projectId, quoteId }`), or starts one without `quoteId`. */
export default function QuoteDetailsForm({ target, company }) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const quote = useRecord('quotes', target.quoteId, target.projectId);
  const [currencyOptions] = useState(listCurrencyOptions);
  const form = useSchemaForm({
    schema: SCHEMA,
    defaultValues: {
      ...pickFields(quote ?? getDefaultDetails(company), DETAIL_FIELD_NAMES),
      savesDefaultTerms: false,
    },
    async onSubmit({ savesDefaultTerms, terms }, changedValues) {
      await updateQuoteDetails(workspace, target, {
        ...pickFields(changedValues, DETAIL_FIELD_NAMES),
        defaultTerms: savesDefaultTerms ? terms : undefined,
      });
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title="Validity, tax and terms">
      <FormDateField form={form} name="validUntil" label="Valid until" />
      <Row gap="md" align="flex-start">
        <FormNumberField
          form={form}
          name="taxRatePct"
          label="Tax rate"
          suffix="%"
          style={styles.half}
        />
        <FormPickerField
          form={form}
          name="currency"
          label="Currency"
          options={currencyOptions}
          style={styles.half}
        />
      </Row>
      <FormSwitchField
        form={form}
        name="showsSectionTotalsOnly"
        label="Show section totals only"
        hint="The PDF lists every line without its price"
      />
      <FormTextField
        form={form}
        name="notes"
        label="Notes for the client"
        placeholder="What’s included, what isn’t, when you can start"
        multiline
      />
      <FormTextField
        form={form}
        name="terms"
        label="Terms"
        placeholder="Deposit, payment, guarantee"
        multiline
      />
      <FormSwitchField form={form} name="savesDefaultTerms" label="Use these terms on new quotes" />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
