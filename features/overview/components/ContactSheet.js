import MenuSheet from '../../../components/sheets/MenuSheet';
import { useCommand } from '../../../hooks/useCommand';
import { useContactActions } from '../../../hooks/useContactActions';
import { useProjectAccess } from '../../../hooks/useProjectAccess';
import { toggleAssignee } from '../services/overviewCommands';

export default function ContactSheet({ project, person, onClose }) {
  const { canManage } = useProjectAccess(project);
  const { startCall, startText, startEmail } = useContactActions();
  const unassign = useCommand(toggleAssignee);
  const { phone, email } = person;
  const canUnassign = canManage && person.kind === 'collaborator';
  const actions = [
    phone && {
      label: 'Call',
      subtitle: phone,
      icon: 'call-outline',
      onPress: () => startCall(phone),
    },
    phone && {
      label: 'Text',
      subtitle: phone,
      icon: 'chatbubble-outline',
      onPress: () => startText(phone),
    },
    email && {
      label: 'Email',
      subtitle: email,
      icon: 'mail-outline',
      onPress: () => startEmail(email),
    },
    canUnassign && {
      label: 'Take off this project',
      subtitle: 'Their hours and photos stay',
      icon: 'person-remove-outline',
      isDestructive: true,
      onPress: () => unassign(project, person.id),
    },
  ];
  return <MenuSheet title={person.name} actions={actions} onClose={onClose} />;
}
