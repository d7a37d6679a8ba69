import { useId } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Pattern, Rect, Stop } from 'react-native-svg';
import { COLORS } from '../../../constants/colors';

const HEIGHT = 380;

export default function BlueprintBackdrop({ planTop }) {
  const id = useId();
  const { width } = useWindowDimensions();
  return (
    <Svg aria-hidden width={width} height={HEIGHT} style={styles.backdrop}>
      <Defs>
        <Pattern id={`${id}grid`} width={24} height={24} patternUnits="userSpaceOnUse">
          <Path d="M24 0H0V24" fill="none" stroke={COLORS.blueprint} strokeOpacity={0.35} />
        </Pattern>
        <LinearGradient id={`${id}fade`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={COLORS.card} stopOpacity={0} />
          <Stop offset="1" stopColor={COLORS.card} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={HEIGHT} fill={COLORS.selectedRow} />
      <Rect width={width} height={HEIGHT} fill={`url(#${id}grid)`} />
      <G
        transform={`translate(${width * 0.47} ${planTop}) rotate(-12)`}
        fill="none"
        stroke={COLORS.blueprint}
      >
        <Path strokeWidth={3} d="M55 110H0V0H230M90 110H230M120 0V45M120 80V110" />
        <Path d="M12 12H80V32H34V75H12ZM120 45H153A35 35 0 0 1 120 80M55 110V75A35 35 0 0 1 90 110" />
      </G>
      <Rect width={width} height={HEIGHT} fill={`url(#${id}fade)`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
