import { useNavigation } from '@react-navigation/native';
import ListRow from '../../../components/ListRow';
import SyncBadge from '../../../components/SyncBadge';
import { useStableSelector } from '../../../hooks/useRecords';
import { selectContactProjects } from '../services/contactSelectors';
import ContactAvatar from './ContactAvatar';

function selectCaption(state, contact) {
  if (contact.member?.role === 'owner') return 'Owner';
  if (contact.kind === 'team' && !contact.member) return 'Team contact';
  const projects = selectContactProjects(state, contact);
  if (projects.length === 0) return 'No projects yet';
  const { title } = projects[0];
  return projects.length === 1 ? title : `${title} and ${projects.length - 1} more`;
}

/** Opens the contact. `props` override those of the ListRow. */
export default function ContactRow({ contact, ...props }) {
  const navigation = useNavigation();
  const caption = useStableSelector((state) => selectCaption(state, contact));
  return (
    <ListRow
      title={contact.name}
      subtitle={caption}
      leading={<ContactAvatar contact={contact} />}
      trailing={<SyncBadge collection="participants" id={contact.participant?.id} />}
      hasChevron
      onPress={() => navigation.navigate('Contact', { contactId: contact.id })}
      {...props}
    />
  );
}
