import { useNavigation } from '@react-navigation/native';
import Card from '../../../components/Card';
import LinkRow from '../../../components/LinkRow';
import Section from '../../../components/Section';
import { useContactActions } from '../../../hooks/useContactActions';
import { useServices } from '../../../hooks/useServices';

export default function HelpSection() {
  const navigation = useNavigation();
  const { supportEmail, termsUrl, privacyUrl } = useServices().config;
  const { openUrl, startEmail } = useContactActions();
  return (
    <Section title="Help and safety">
      <Card>
        <LinkRow
          icon="help-buoy-outline"
          title="Contact support"
          subtitle={supportEmail}
          onPress={() => startEmail(supportEmail)}
        />
        <LinkRow
          icon="ban-outline"
          title="Blocked users"
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <LinkRow
          icon="people-outline"
          title="Community guidelines"
          onPress={() => navigation.navigate('CommunityGuidelines')}
        />
        <LinkRow
          icon="document-text-outline"
          title="Terms of use"
          onPress={() => openUrl(termsUrl)}
        />
        <LinkRow
          icon="shield-checkmark-outline"
          title="Privacy policy"
          onPress={() => openUrl(privacyUrl)}
        />
      </Card>
    </Section>
  );
}
