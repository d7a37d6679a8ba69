import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import QuickAction from '../../../components/QuickAction';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { SPACING } from '../../../constants/layout';
import { useContactActions } from '../../../hooks/useContactActions';
import ContactAvatar from './ContactAvatar';

/** Who the contact is, and the ways to reach them. */
export default function ContactCard({ contact }) {
  const { startCall, startText, startEmail } = useContactActions();
  const { name, phone, email } = contact;
  const isNamedByEmail = name === email;
  return (
    <Card isPadded>
      <Row gap="md">
        <ContactAvatar contact={contact} size={56} />
        <View style={styles.details}>
          <Text
            variant={isNamedByEmail ? 'action' : 'heading'}
            color="title"
            role="heading"
            selectable
          >
            {name}
          </Text>
          <Text variant="caption" selectable>
            {phone || 'No phone number'}
          </Text>
          {!isNamedByEmail && (
            <Text variant="caption" selectable>
              {email || 'No email'}
            </Text>
          )}
        </View>
      </Row>
      <Row style={styles.actions}>
        <QuickAction
          icon="call-outline"
          label="Call"
          disabled={!phone}
          onPress={() => startCall(phone)}
        />
        <QuickAction
          icon="chatbubble-outline"
          label="Text"
          disabled={!phone}
          onPress={() => startText(phone)}
        />
        <QuickAction
          icon="mail-outline"
          label="Email"
          disabled={!email}
          onPress={() => startEmail(email)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ details: { flex: 1 }, actions: { marginTop: SPACING.xs } });
