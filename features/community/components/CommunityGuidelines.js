import { useNavigation } from '@react-navigation/native';
import Card from '../../../components/Card';
import LinkRow from '../../../components/LinkRow';
import ScrollContent from '../../../components/ScrollContent';
import Section from '../../../components/Section';
import { useContactActions } from '../../../hooks/useContactActions';
import { useServices } from '../../../hooks/useServices';
import GuidelineList from './GuidelineList';

export default function CommunityGuidelines() {
  const navigation = useNavigation();
  const { supportEmail } = useServices().config;
  const { startEmail } = useContactActions();
  return (
    <ScrollContent>
      <Card isPadded>
        <GuidelineList />
      </Card>
      <Section title="Need help?">
        <Card>
          <LinkRow
            title="Contact the moderators"
            subtitle={supportEmail}
            icon="mail-outline"
            onPress={() => startEmail(supportEmail)}
          />
          <LinkRow
            title="Blocked users"
            icon="ban-outline"
            onPress={() => navigation.navigate('BlockedUsers')}
          />
        </Card>
      </Section>
    </ScrollContent>
  );
}
