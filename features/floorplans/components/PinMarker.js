import Svg, { Circle, Text as SvgText } from 'react-native-svg';
import { COLORS } from '../../../constants/colors';
import { FONTS } from '../../../constants/typography';

/** A numbered disc, `size` points wide. */
export default function PinMarker({ number, size, isSelected }) {
  const fontSize = number < 100 ? 15 : 11;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32">
      <Circle
        cx={16}
        cy={16}
        r={15}
        fill={isSelected ? COLORS.navy : COLORS.accent}
        stroke={COLORS.card}
        strokeWidth={2}
      />
      <SvgText
        x={16}
        y={16 + fontSize * 0.36}
        textAnchor="middle"
        fontFamily={FONTS.semibold}
        fontSize={fontSize}
        fill={COLORS.onNavy}
      >
        {String(number)}
      </SvgText>
    </Svg>
  );
}
