import Svg, { Path, Rect } from 'react-native-svg';
import { BRAND_MARK } from '../constants/brandMark';
import { COLORS } from '../constants/colors';

export default function BrandMark() {
  return (
    <Svg aria-hidden width={64} height={64} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={14} fill={COLORS.navy} />
      <Path d={BRAND_MARK.pinPath} fill={COLORS.card} />
      <Path
        d={BRAND_MARK.crosshairPath}
        fill="none"
        stroke={COLORS.accent}
        strokeWidth={BRAND_MARK.strokeWidth}
      />
    </Svg>
  );
}
