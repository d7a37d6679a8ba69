import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { SPACING } from '../constants/layout';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/**
 * `leading` and `trailing` are part of the pressable area. `leadingControl` and `trailingControl`
 * are buttons of their own, kept outside it so that screen readers reach them. A line count
 * of 0 is unlimited.
 */
export default function ListRow({
  title,
  titleColor,
  titleLineCount = 3,
  subtitle,
  subtitleColor,
  subtitleLineCount = 2,
  leading,
  trailing,
  leadingControl,
  trailingControl,
  hasChevron,
  isSelected,
  onPress,
  ...props
}) {
  const Body = onPress ? Touchable : View;
  const pressProps = onPress && { onPress, pressedStyle: styles.pressed };
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      {leadingControl && <View style={styles.leadingControl}>{leadingControl}</View>}
      <Body
        style={[
          styles.body,
          leadingControl && styles.afterControl,
          trailingControl && styles.beforeControl,
        ]}
        {...pressProps}
        {...props}
      >
        {leading}
        <View style={styles.texts}>
          <Text variant="row" color={titleColor} numberOfLines={titleLineCount}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant="caption"
              color={subtitleColor ?? (isSelected ? 'secondary' : 'muted')}
              numberOfLines={subtitleLineCount}
            >
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
        {hasChevron && <Icon name="chevron-forward" size={18} color="icon" />}
      </Body>
      {trailingControl && <View style={styles.trailingControl}>{trailingControl}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  selected: { backgroundColor: COLORS.selectedRow },
  body: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  afterControl: { paddingLeft: SPACING.xs },
  beforeControl: { paddingRight: SPACING.xs },
  pressed: { backgroundColor: COLORS.pressed },
  texts: { flex: 1 },
  leadingControl: { paddingLeft: SPACING.xs },
  trailingControl: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
});
