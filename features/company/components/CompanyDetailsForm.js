import { z } from 'zod';
import FormScreen from '../../../components/forms/FormScreen';
import FormTextField from '../../../components/forms/FormTextField';
import Text from '../../../components/Text';
import { createFormSchema } from '../../../domain/createFormSchema';
import { useCompany } from '../../../hooks/useRecords';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { pickFields } from '../../../utils/collections';
import { updateCompany } from '../services/companyCommands';
import CompanyFields, { COMPANY_FIELD_NAMES } from './CompanyFields';
import LogoField from './LogoField';

const FIELD_NAMES = [
  ...COMPANY_FIELD_NAMES,
  'address',
  'phone',
  'email',
  'taxNumber',
  'licenceNumber',
  'defaultTerms',
];
const SCHEMA = createFormSchema('companies', FIELD_NAMES).extend({ logo: z.any() });

export default function CompanyDetailsForm({ onSaved }) {
  const workspace = useWorkspace();
  // The screen renders while it closes, which is after a deleted company has gone.
  const company = useCompany() ?? {};
  const form = useSchemaForm({
    schema: SCHEMA,
    defaultValues: {
      ...pickFields(company, FIELD_NAMES),
      logo: company.logoKey ? { key: company.logoKey } : null,
    },
    onSubmit: async (values, changedValues) => {
      await updateCompany(workspace, changedValues);
      onSaved();
    },
  });
  return (
    <FormScreen form={form} title="Company details">
      <LogoField form={form} />
      <CompanyFields form={form} />
      <Text variant="caption">Existing quotes keep their currency and tax rate.</Text>
      <Text variant="section" role="heading">
        On your quotes
      </Text>
      <FormTextField
        form={form}
        name="address"
        label="Business address"
        autoComplete="street-address"
        multiline
      />
      <FormTextField
        form={form}
        name="phone"
        label="Phone"
        kind="phone"
        autoComplete="tel"
        nextName="email"
      />
      <FormTextField
        form={form}
        name="email"
        label="Email"
        kind="email"
        autoComplete="email"
        nextName="taxNumber"
      />
      <FormTextField
        form={form}
        name="taxNumber"
        label="Tax number"
        autoCapitalize="characters"
        autoCorrect={false}
        nextName="licenceNumber"
      />
      <FormTextField
        form={form}
        name="licenceNumber"
        label="Licence number"
        autoCapitalize="characters"
        autoCorrect={false}
        nextName="defaultTerms"
      />
      <FormTextField
        form={form}
        name="defaultTerms"
        label="Standard terms"
        hint="Added to each new quote."
        multiline
      />
    </FormScreen>
  );
}
