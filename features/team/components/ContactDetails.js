import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import CardList from '../../../components/CardList';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SectionHeader from '../../../components/SectionHeader';
import Text from '../../../components/Text';
import TextButton from '../../../components/TextButton';
import { SPACING } from '../../../constants/layout';
import { useSelector } from '../../../hooks/useRecords';
import ContactCard from '../../directory/components/ContactCard';
import ContactProjectRow from '../../directory/components/ContactProjectRow';
import EditContactSheet from '../../directory/components/EditContactSheet';
import { selectContactProjects } from '../../directory/services/contactSelectors';
import AssignProjectsSheet from './AssignProjectsSheet';
import ContactAccess from './ContactAccess';
import InviteSheet from './InviteSheet';
import RemoveCollaboratorButton from './RemoveCollaboratorButton';

const TITLES = {
  client: 'Client',
  team: 'Team contact',
  owner: 'Owner',
  collaborator: 'Collaborator',
};

const renderProject = (project) => <ContactProjectRow project={project} />;

export default function ContactDetails({ contact }) {
  const navigation = useNavigation();
  const projects = useSelector((state) => selectContactProjects(state, contact));
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  // A slow removal can finish after the user has already gone back.
  const leaveScreen = () => navigation.isFocused() && navigation.goBack();
  const role = contact.member?.role ?? contact.kind;
  const isCollaborator = role === 'collaborator';
  const canHaveProjects = role !== 'team';

  const listHeader = (
    <View style={styles.listHeader}>
      <ContactCard contact={contact} />
      {contact.kind === 'team' && (
        <ContactAccess contact={contact} onInvite={() => setOpenSheet('invite')} />
      )}
      {canHaveProjects && (
        <SectionHeader
          title="Projects"
          detail={projects.length}
          action={
            isCollaborator && {
              label: 'Assign',
              accessibilityLabel: 'Assign projects',
              onPress: () => setOpenSheet('assign'),
            }
          }
        />
      )}
    </View>
  );
  const emptyState = (
    <Card isPadded>
      <Text color="muted">
        {isCollaborator
          ? 'Their map stays empty until you assign a project.'
          : 'No projects yet. Add one with + on the map.'}
      </Text>
    </Card>
  );
  return (
    <Screen
      header={
        <ScreenHeader title={TITLES[role]}>
          <TextButton label="Edit" style={styles.edit} onPress={() => setOpenSheet('edit')} />
        </ScreenHeader>
      }
    >
      <CardList
        items={projects}
        renderRow={renderProject}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={canHaveProjects ? emptyState : null}
        ListFooterComponent={
          isCollaborator ? (
            <RemoveCollaboratorButton contact={contact} onRemoved={leaveScreen} />
          ) : null
        }
        ListFooterComponentStyle={styles.listFooter}
      />
      {openSheet === 'edit' && (
        <EditContactSheet contact={contact} onDeleted={leaveScreen} onClose={closeSheet} />
      )}
      {openSheet === 'assign' && <AssignProjectsSheet contact={contact} onClose={closeSheet} />}
      {openSheet === 'invite' && <InviteSheet contact={contact} onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.md },
  listFooter: { marginTop: SPACING.lg },
  edit: { paddingHorizontal: SPACING.sm },
});
