import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/colors';
import { CONTROL_HEIGHT, RADII, SPACING } from '../../constants/layout';
import Text from '../Text';
import Touchable from '../Touchable';

/** A label and a toggle. The whole row is the touch target. */
export default function SwitchRow({ label, hint, value, onChange }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      style={styles.row}
      onPress={() => onChange(!value)}
    >
      <View style={styles.texts}>
        <Text variant="row">{label}</Text>
        {Boolean(hint) && <Text variant="caption">{hint}</Text>}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  track: { width: 50, padding: 3, borderRadius: RADII.round, backgroundColor: COLORS.icon },
  trackOn: { alignItems: 'flex-end', backgroundColor: COLORS.accent },
  thumb: { width: 24, height: 24, borderRadius: RADII.round, backgroundColor: COLORS.card },
});
