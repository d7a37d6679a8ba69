import { StyleSheet, View } from 'react-native';
import IconTile from '../../../components/IconTile';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { SPACING } from '../../../constants/layout';

const GUIDELINES = [
  {
    icon: 'happy-outline',
    tone: 'green',
    title: 'Be decent',
    text: 'No abuse, threats, hate or sexual content. We remove it, and the accounts that post it.',
  },
  {
    icon: 'shield-checkmark-outline',
    tone: 'orange',
    title: 'Keep advice safe and legal',
    text: 'Rules differ by country. Check yours before acting on what you read here.',
  },
  {
    icon: 'lock-closed-outline',
    tone: 'blue',
    title: 'Keep clients private',
    text: 'No names, addresses or phone numbers.',
  },
  {
    icon: 'flag-outline',
    tone: 'purple',
    title: 'No adverts or spam',
    text: 'Report a post that breaks these rules. Three reports hide it.',
  },
];

export default function GuidelineList() {
  return (
    <View style={styles.list}>
      {GUIDELINES.map(({ icon, tone, title, text }) => (
        <Row key={title} gap="md" align="flex-start">
          <IconTile icon={icon} tone={tone} />
          <View style={styles.texts}>
            <Text variant="row">{title}</Text>
            <Text variant="caption" color="secondary">
              {text}
            </Text>
          </View>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.lg }, texts: { flex: 1 } });
