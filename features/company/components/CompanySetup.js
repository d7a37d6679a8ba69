import { useState } from 'react';
import { z } from 'zod';
import FormTextField from '../../../components/forms/FormTextField';
import SubmitButton from '../../../components/forms/SubmitButton';
import OfflineNotice from '../../../components/OfflineNotice';
import { createFormSchema } from '../../../domain/createFormSchema';
import { personName } from '../../../domain/fields';
import { getRegionDefaults } from '../../../domain/regions';
import { useUser } from '../../../hooks/useRecords';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import AccountLoading from '../../accounts/components/AccountLoading';
import AccountScreen from '../../accounts/components/AccountScreen';
import DeleteAccountButton from '../../settings/components/DeleteAccountButton';
import SignOutButton from '../../syncStatus/components/SignOutButton';
import UnsyncedNotice from '../../syncStatus/components/UnsyncedNotice';
import { createCompany } from '../services/companyCommands';
import CompanyFields, { COMPANY_FIELD_NAMES } from './CompanyFields';
import LogoField from './LogoField';

const SCHEMA = createFormSchema('companies', COMPANY_FIELD_NAMES).extend({
  ownerName: personName,
  logo: z.any(),
});

/** `children` appear under the submit button. */
export default function CompanySetup({ children }) {
  const workspace = useWorkspace();
  const { backend, device } = workspace.services;
  const user = useUser();
  const [ownerName] = useState(() => user?.name ?? backend.auth.getDisplayName());
  const [isCreated, setIsCreated] = useState(false);
  const form = useSchemaForm({
    schema: SCHEMA,
    defaultValues: {
      ownerName,
      name: '',
      trades: [],
      taxRatePct: null,
      logo: null,
      ...getRegionDefaults(device.locale),
    },
    onSubmit: async (values) => {
      await createCompany(workspace, values);
      setIsCreated(true);
    },
  });
  if (isCreated) return <AccountLoading />;
  return (
    <AccountScreen title="Your company" subtitle="You can change any of this later." isCompact>
      <UnsyncedNotice />
      {!ownerName && (
        <FormTextField
          form={form}
          name="ownerName"
          label="Your name"
          kind="name"
          autoComplete="name"
          nextName="name"
        />
      )}
      <CompanyFields form={form} />
      <LogoField form={form} />
      <OfflineNotice message="This step needs a connection." />
      <SubmitButton form={form} label="Create company" variant="primary" />
      {children}
      <SignOutButton />
      <DeleteAccountButton />
    </AccountScreen>
  );
}
