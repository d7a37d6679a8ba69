import { z } from 'zod';
import Button from '../../../components/Button';
import FormPasswordField from '../../../components/forms/FormPasswordField';
import SubmitButton from '../../../components/forms/SubmitButton';
import Notice from '../../../components/Notice';
import OfflineNotice from '../../../components/OfflineNotice';
import Sheet from '../../../components/sheets/Sheet';
import Text from '../../../components/Text';
import { currentPassword } from '../../../domain/credentials';
import { useRequest } from '../../../hooks/useRequest';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSession, useWorkspace } from '../../../hooks/useSession';
import { useIsOffline } from '../../../hooks/useSyncStatus';
import { useSignInMethods } from '../hooks/useSignInMethods';
import { deleteAccount } from '../services/accountCommands';
import DeletionSummary from './DeletionSummary';

const SCHEMA = z.object({ password: currentPassword });

function PasswordConfirmation({ disabled }) {
  const workspace = useWorkspace();
  const session = useSession();
  const form = useSchemaForm({
    schema: SCHEMA,
    defaultValues: { password: '' },
    onSubmit: ({ password }) => deleteAccount(workspace, { session, password }),
  });
  return (
    <>
      <FormPasswordField form={form} name="password" label="Your password" />
      <SubmitButton form={form} label="Delete for good" variant="danger" disabled={disabled} />
    </>
  );
}

function ProviderConfirmation({ providers, disabled }) {
  const session = useSession();
  const request = useRequest(deleteAccount);
  return (
    <>
      <Text variant="label">Confirm it’s you, and your account is deleted for good.</Text>
      {request.errorMessage && <Notice kind="error" message={request.errorMessage} />}
      {providers.map((provider) => (
        <Button
          key={provider.providerId}
          label={provider.label}
          icon={provider.icon}
          variant="danger"
          isBusy={request.isPending}
          disabled={disabled}
          onPress={() => request.run({ session, provider })}
        />
      ))}
    </>
  );
}

export default function DeleteAccountSheet({ onClose }) {
  const isOffline = useIsOffline();
  const { hasPassword, providers } = useSignInMethods();
  return (
    <Sheet title="Delete your account?" icon="trash-outline" tone="red" onClose={onClose}>
      <DeletionSummary />
      <OfflineNotice message="Deleting your account needs a connection." />
      {hasPassword && <PasswordConfirmation disabled={isOffline} />}
      {providers.length > 0 && <ProviderConfirmation providers={providers} disabled={isOffline} />}
    </Sheet>
  );
}
