import Badge from '../../../components/Badge';
import { isProjectActive } from '../../../domain/stages';
import { useStableSelector } from '../../../hooks/useRecords';
import { formatCount } from '../../../utils/text';
import ContactRow from '../../directory/components/ContactRow';
import { selectContactProjects } from '../../directory/services/contactSelectors';
import { describeInviteAge } from '../services/describeInviteAge';

function getBadge({ status, hasDeliveryFailed }) {
  if (status === 'active') return { label: 'Active', tone: 'green' };
  return hasDeliveryFailed
    ? { label: 'Not sent', tone: 'red' }
    : { label: 'Invited', tone: 'yellow' };
}

function selectCaption(state, contact) {
  const { member } = contact;
  if (member.hasDeliveryFailed) return 'The email couldn’t be delivered';
  if (member.status === 'invited') return describeInviteAge(member);
  const projectCount = selectContactProjects(state, contact).filter(isProjectActive).length;
  return projectCount === 0 ? 'No active projects' : formatCount(projectCount, 'project');
}

export default function CollaboratorRow({ contact }) {
  const caption = useStableSelector((state) => selectCaption(state, contact));
  return (
    <ContactRow
      contact={contact}
      subtitle={caption}
      trailing={<Badge {...getBadge(contact.member)} />}
      hasChevron={false}
    />
  );
}
