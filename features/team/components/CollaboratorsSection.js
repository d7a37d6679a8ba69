import { useState } from 'react';
import Card from '../../../components/Card';
import LinkRow from '../../../components/LinkRow';
import Section from '../../../components/Section';
import { useStableSelector } from '../../../hooks/useRecords';
import { sortItems } from '../../../utils/collections';
import { selectContacts } from '../../directory/services/contactSelectors';
import CollaboratorRow from './CollaboratorRow';
import InviteSheet from './InviteSheet';

export default function CollaboratorsSection() {
  const contacts = useStableSelector(selectContacts);
  const [isInviting, setIsInviting] = useState(false);
  const collaborators = sortItems(
    contacts.filter(({ member }) => member?.role === 'collaborator'),
    ({ member }) => member.status,
  );
  const startInviting = () => setIsInviting(true);
  return (
    <Section
      title="Collaborators"
      detail={collaborators.length}
      action={{ label: 'Invite', onPress: startInviting }}
    >
      <Card>
        {collaborators.length === 0 && (
          <LinkRow
            icon="person-add-outline"
            tone="blue"
            title="Bring in your crew"
            subtitle="They log time, tick off tasks and add photos"
            onPress={startInviting}
          />
        )}
        {collaborators.map((contact) => (
          <CollaboratorRow key={contact.id} contact={contact} />
        ))}
      </Card>
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Section>
  );
}
