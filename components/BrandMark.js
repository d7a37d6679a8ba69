import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { COLORS } from '../constants/colors';

export default function BrandMark({ size = 64 }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={14} fill={COLORS.navy} />
      <Path d="M32 53C24 43 16 36 16 26.5a16 16 0 0 1 32 0C48 36 40 43 32 53Z" fill={COLORS.card} />
      <Circle cx={32} cy={26.5} r={6} fill="none" stroke={COLORS.accent} strokeWidth={2.2} />
      <Path d="M32 16.5v20M22 26.5h20" stroke={COLORS.accent} strokeWidth={2.2} />
    </Svg>
  );
}
