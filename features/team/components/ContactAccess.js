import { useNavigation } from '@react-navigation/native';
import Card from '../../../components/Card';
import LinkRow from '../../../components/LinkRow';
import InviteStatus from './InviteStatus';

/** For someone on the team: their invite, their timesheet, or the way to give them a login. */
export default function ContactAccess({ contact: { member }, onInvite }) {
  const navigation = useNavigation();
  if (member?.status === 'invited') return <InviteStatus member={member} />;
  return (
    <Card>
      {member ? (
        <LinkRow
          icon="time-outline"
          title="Timesheet"
          subtitle="Hours by day and project"
          onPress={() => navigation.navigate('Timesheets', { memberId: member.id })}
        />
      ) : (
        <LinkRow
          icon="person-add-outline"
          tone="blue"
          title="Invite to Setout"
          subtitle="So you can put them on projects"
          onPress={onInvite}
        />
      )}
    </Card>
  );
}
