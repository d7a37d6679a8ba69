import { StyleSheet, View } from 'react-native';
import { COLORS, TONES } from '../constants/colors';
import { FLOATING_SHADOW, RADII, SPACING, TOUCH_TARGET } from '../constants/layout';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** Pass `isSelected` for a choice; leave it out for a chip that is a plain button. */
export default function Chip({
  label,
  icon,
  dotTone,
  isSelected,
  isFloating,
  role = 'radio',
  ...props
}) {
  const color = isSelected ? 'onNavy' : 'title';
  const choiceProps = isSelected !== undefined && { role, 'aria-checked': isSelected };
  return (
    <Touchable aria-label={label} style={styles.target} {...choiceProps} {...props}>
      <View style={[styles.chip, isFloating && styles.floating, isSelected && styles.selected]}>
        {dotTone && <View style={[styles.dot, { backgroundColor: TONES[dotTone].solid }]} />}
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="chip" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.round,
    backgroundColor: COLORS.card,
  },
  label: { flexShrink: 1 },
  floating: { ...FLOATING_SHADOW, borderColor: COLORS.card },
  selected: { backgroundColor: COLORS.navy, borderColor: COLORS.navy },
  dot: { width: 8, height: 8, borderRadius: RADII.round },
});
