import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import TextButton from '../../../components/TextButton';
import { useContactActions } from '../../../hooks/useContactActions';
import { useDeepSelector } from '../../../hooks/useDeepSelector';
import { useProjectAccess } from '../../../hooks/useProjectAccess';
import { useRecordSheet } from '../../../hooks/useRecordSheet';
import { selectParticipants } from '../services/participants';
import AssignSheet from './AssignSheet';
import ContactSheet from './ContactSheet';

const PREVIEW_COUNT = 3;

const isReachable = ({ phone, email }) => Boolean(phone || email);

function ParticipantRow({ person, onPress }) {
  const { startCall } = useContactActions();
  const { kind, name, role, phone } = person;
  return (
    <ListRow
      title={name}
      subtitle={isReachable(person) ? role : `${role} · No phone or email`}
      leading={<Avatar name={name} tone={kind === 'client' ? 'orange' : undefined} />}
      hasChevron={Boolean(onPress) && !phone}
      trailingControl={
        Boolean(phone) && (
          <IconButton
            icon="call-outline"
            label={`Call ${name}`}
            color="accent"
            onPress={() => startCall(phone)}
          />
        )
      }
      onPress={onPress}
    />
  );
}

export default function ParticipantSection({ project }) {
  const navigation = useNavigation();
  const { isOwner, canManage } = useProjectAccess(project);
  const people = useDeepSelector((state) => selectParticipants(state, project));
  const [isExpanded, setIsExpanded] = useState(false);
  const [isAssigning, setIsAssigning] = useState(false);
  const contactSheet = useRecordSheet(people);
  const shownPeople = isExpanded ? people : people.slice(0, PREVIEW_COUNT);

  /** The owner adds a missing phone or email in the directory. */
  function getPressHandler(person) {
    if (isReachable(person)) return () => contactSheet.openRecord(person);
    return isOwner ? () => navigation.navigate('Contact', { contactId: person.id }) : undefined;
  }

  return (
    <Section
      title="Participants"
      detail={people.length}
      action={
        canManage && {
          label: 'Add',
          accessibilityLabel: 'Assign team',
          onPress: () => setIsAssigning(true),
        }
      }
    >
      <Card>
        {shownPeople.map((person) => (
          <ParticipantRow key={person.id} person={person} onPress={getPressHandler(person)} />
        ))}
        {shownPeople.length < people.length && (
          <TextButton label={`Show all ${people.length}`} onPress={() => setIsExpanded(true)} />
        )}
      </Card>
      {canManage && isAssigning && (
        <AssignSheet project={project} onClose={() => setIsAssigning(false)} />
      )}
      {contactSheet.isOpen && (
        <ContactSheet project={project} person={contactSheet.record} onClose={contactSheet.close} />
      )}
    </Section>
  );
}
