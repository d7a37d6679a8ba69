import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS } from '../constants/colors';
import { CONTROL_HEIGHT, RADII, SPACING } from '../constants/layout';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', pressed: 'primaryPressed', border: 'primary', text: 'onNavy' },
  success: { fill: 'success', pressed: 'successPressed', border: 'success', text: 'onNavy' },
  secondary: { fill: 'card', pressed: 'pressed', border: 'inputBorder', text: 'body' },
  danger: {
    fill: 'dangerSurface',
    pressed: 'dangerBorder',
    border: 'dangerBorder',
    text: 'danger',
  },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  disabled = false,
  style,
  ...props
}) {
  const { fill, pressed, border, text } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        { backgroundColor: COLORS[fill], borderColor: COLORS[border] },
        disabled && styles.disabled,
        style,
      ]}
      pressedStyle={{ backgroundColor: COLORS[pressed] }}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={COLORS[text]} />
      ) : (
        icon && <Icon name={icon} size={18} color={text} />
      )}
      <Text variant="section" color={text} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.4 },
});
