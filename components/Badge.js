import { StyleSheet, View } from 'react-native';
import { TONES } from '../constants/colors';
import { RADII, SPACING } from '../constants/layout';
import Icon from './Icon';
import Text from './Text';

export default function Badge({ label, icon, tone = 'grey', style }) {
  return (
    <View style={[styles.badge, { backgroundColor: TONES[tone].fill }, style]}>
      {icon && <Icon name={icon} tone={tone} size={13} />}
      <Text variant="badge" maxFontSizeMultiplier={1.5} style={{ color: TONES[tone].text }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.badge,
  },
});
