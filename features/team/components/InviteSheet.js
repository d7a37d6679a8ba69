import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import FormSheet from '../../../components/forms/FormSheet';
import FormTextField from '../../../components/forms/FormTextField';
import OfflineNotice from '../../../components/OfflineNotice';
import Text from '../../../components/Text';
import { selectCanInviteCollaborator } from '../../../domain/plans';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { useToast } from '../../../hooks/useToast';
import { UserError } from '../../../utils/UserError';
import UpgradeSheet from '../../plans/components/UpgradeSheet';
import { inviteSchema } from '../services/inviteSchema';
import { inviteCollaborator } from '../services/teamCommands';

function InviteFormSheet({ contact, onClose }) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const showToast = useToast();
  const form = useSchemaForm({
    schema: inviteSchema,
    defaultValues: { email: contact?.email ?? '' },
    onSubmit: async ({ email }) => {
      if (workspace.sync.status.getState().isOffline)
        throw new UserError('Nothing was sent. Try again when you have a connection.');
      const { inviteId, isDelivered } = await inviteCollaborator(workspace, email, {
        participantId: contact?.participant?.id,
      });
      const openInvite = () => navigation.navigate('Contact', { contactId: inviteId });
      onClose();
      showToast({
        message: isDelivered ? 'Invite sent' : 'The invite email couldn’t be delivered.',
        isError: !isDelivered,
        action: contact ? undefined : { label: 'View', onPress: openInvite },
      });
    },
  });
  return (
    <FormSheet
      form={form}
      title="Invite a collaborator"
      submitLabel="Send invite"
      submitVariant="primary"
      onClose={onClose}
    >
      <Text color="secondary">
        They see only the projects you put them on, and never your quotes or prices. They can log
        time, tick off tasks and add photos.
      </Text>
      <FormTextField
        form={form}
        name="email"
        label="Their email"
        kind="email"
        autoComplete="off"
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <OfflineNotice message="Inviting needs a connection." />
    </FormSheet>
  );
}

/** The invite form, or the upgrade sheet at the free limit. `contact` is an optional team contact. */
export default function InviteSheet({ contact, onClose }) {
  const { store } = useWorkspace();
  // Read once: the invite being sent counts toward the limit before the form closes.
  const [canInvite, setCanInvite] = useState(() => selectCanInviteCollaborator(store.getState()));
  if (!canInvite)
    return (
      <UpgradeSheet
        reason="collaborators"
        onUpgraded={() => setCanInvite(true)}
        onClose={onClose}
      />
    );
  return <InviteFormSheet contact={contact} onClose={onClose} />;
}
