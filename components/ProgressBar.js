import { StyleSheet, View } from 'react-native';
import { COLORS, TONES } from '../constants/colors';
import { RADII } from '../constants/layout';

export default function ProgressBar({ percent, label, tone = 'blue' }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: TONES[tone].solid }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: RADII.round,
    backgroundColor: COLORS.border,
    overflow: 'hidden',
  },
  fill: { height: 6, borderRadius: RADII.round },
});
