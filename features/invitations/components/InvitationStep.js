import { useState } from 'react';
import { z } from 'zod';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import FormTextField from '../../../components/forms/FormTextField';
import SubmitButton from '../../../components/forms/SubmitButton';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import OfflineNotice from '../../../components/OfflineNotice';
import TextButton from '../../../components/TextButton';
import { personName } from '../../../domain/fields';
import { useUser } from '../../../hooks/useRecords';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { acceptInvite } from '../services/invitationCommands';
import GateScreen from './GateScreen';

const SCHEMA = z.object({ name: personName });

function InviteRow({ invite, isSelected, onSelect }) {
  const choiceProps = onSelect && {
    role: 'radio',
    'aria-checked': isSelected,
    isSelected,
    trailing: isSelected && <Icon name="checkmark" color="accent" />,
    onPress: onSelect,
  };
  return (
    <ListRow
      title={invite.companyName}
      subtitle={`Invited by ${invite.inviterName}`}
      leading={<Avatar name={invite.companyName} size={48} tone="blue" />}
      {...choiceProps}
    />
  );
}

export default function InvitationStep({ invites, onAccepted, onSkip }) {
  const workspace = useWorkspace();
  const user = useUser();
  const [knownName] = useState(
    () => user?.name ?? workspace.services.backend.auth.getDisplayName(),
  );
  const [selectedId, setSelectedId] = useState(null);
  const selectedInvite = invites.find((invite) => invite.id === selectedId) ?? invites[0];
  const form = useSchemaForm({
    schema: SCHEMA,
    defaultValues: { name: knownName },
    onSubmit: async ({ name }) => {
      await acceptInvite(workspace, { inviteId: selectedInvite.id, name });
      onAccepted();
    },
  });
  return (
    <GateScreen
      title="You’re invited"
      subtitle="Join to see your jobs, log time, tick off tasks and add photos. It’s free for you."
    >
      <Card>
        {invites.map((invite) => (
          <InviteRow
            key={invite.id}
            invite={invite}
            isSelected={invite === selectedInvite}
            onSelect={invites.length > 1 && (() => setSelectedId(invite.id))}
          />
        ))}
      </Card>
      {!knownName && (
        <FormTextField form={form} name="name" label="Your name" kind="name" autoComplete="name" />
      )}
      <OfflineNotice message="This step needs a connection." />
      <SubmitButton form={form} label="Accept invitation" />
      <TextButton label="Set up my own company instead" onPress={onSkip} />
    </GateScreen>
  );
}
