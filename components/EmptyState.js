import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import Button from './Button';
import IconTile from './IconTile';
import Text from './Text';

/** First use, no results or an error. `action` is the props of a Button, or falsy for none. */
export default function EmptyState({ icon, tone = 'blue', title, message, action, style }) {
  return (
    <View style={[styles.container, style]}>
      <IconTile icon={icon} tone={tone} size={56} />
      <Text variant="heading" align="center" role="heading" style={styles.title}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="muted" align="center">
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xl },
  title: { marginTop: SPACING.xs },
  action: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xl },
});
