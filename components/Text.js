import { Text as NativeText } from 'react-native';
import { COLORS } from '../constants/colors';
import { FONTS, TEXT_VARIANTS } from '../constants/typography';

const MAX_FONT_SCALE = 2;

/** `color` is a key of COLORS, `weight` a key of FONTS. `isTabular` is for amounts and clocks. */
export default function Text({
  variant = 'body',
  color,
  weight,
  align,
  isTabular,
  style,
  ...props
}) {
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        variantStyle,
        { color: COLORS[color ?? variantStyle.color] },
        weight && { fontFamily: FONTS[weight] },
        align && { textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
