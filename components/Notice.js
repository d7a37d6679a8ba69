import { StyleSheet, View } from 'react-native';
import { COLORS, TONES } from '../constants/colors';
import { RADII, SPACING } from '../constants/layout';
import Icon from './Icon';
import Text from './Text';
import TextButton from './TextButton';

const KINDS = {
  info: {
    icon: 'information-circle-outline',
    text: 'secondary',
    fill: COLORS.selectedRow,
    border: TONES.blue.fill,
  },
  warning: {
    icon: 'warning-outline',
    text: 'warning',
    fill: COLORS.warningSurface,
    border: COLORS.warningBorder,
  },
  error: {
    icon: 'alert-circle-outline',
    text: 'danger',
    fill: COLORS.dangerSurface,
    border: COLORS.dangerBorder,
  },
};

/** A message in the flow of a screen. `action` is `{ label, onPress }`. */
export default function Notice({ kind = 'info', icon, message, action, style }) {
  const { text, fill, border, icon: defaultIcon } = KINDS[kind];
  return (
    <View
      role={kind === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: fill, borderColor: border }, style]}
    >
      <Icon name={icon ?? defaultIcon} size={18} color={text} />
      <View style={styles.content}>
        <Text variant="label" color={text}>
          {message}
        </Text>
        {action && <TextButton {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.tile,
  },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', justifyContent: 'flex-start', marginBottom: -SPACING.md },
});
