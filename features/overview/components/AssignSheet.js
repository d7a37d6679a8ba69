import { useNavigation } from '@react-navigation/native';
import Avatar from '../../../components/Avatar';
import EmptyState from '../../../components/EmptyState';
import PickerSheet from '../../../components/sheets/PickerSheet';
import Text from '../../../components/Text';
import { useCommand } from '../../../hooks/useCommand';
import { useDeepSelector } from '../../../hooks/useDeepSelector';
import { toggleAssignee } from '../services/overviewCommands';
import { selectColleagues } from '../services/participants';

/** Each tap saves at once, so several people can be assigned before closing. */
export default function AssignSheet({ project, onClose }) {
  const navigation = useNavigation();
  const colleagues = useDeepSelector((state) => selectColleagues(state, project));
  const toggle = useCommand(toggleAssignee);

  function openTeamTab() {
    onClose();
    navigation.popTo('Tabs', { screen: 'Team' });
  }

  return (
    <PickerSheet
      title="Who’s on this project?"
      allowsMultiple
      options={colleagues.map(({ id, name, role }) => ({
        id,
        label: name,
        subtitle: role,
        leading: <Avatar name={name} />,
      }))}
      selectedIds={colleagues.filter(({ isAssigned }) => isAssigned).map(({ id }) => id)}
      onSelect={({ id }) => toggle(project, id)}
      onClose={onClose}
    >
      {colleagues.length > 0 ? (
        <Text color="secondary">
          They can log time, add photos and tick things off. They never see prices.
        </Text>
      ) : (
        <EmptyState
          icon="people-outline"
          title="It’s just you so far"
          message="Invite someone from the Team tab, then put them on this project."
          action={{ label: 'Go to Team', onPress: openTeamTab }}
        />
      )}
    </PickerSheet>
  );
}
