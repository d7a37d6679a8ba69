import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../constants/layout';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function TextButton({ label, icon, color = 'accent', style, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="action" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
