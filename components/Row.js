import { View } from 'react-native';
import { SPACING } from '../constants/layout';

/** Lays children out horizontally. `gap` is a key of SPACING. */
export default function Row({ gap = 'sm', align = 'center', justify, wraps, style, ...props }) {
  const layout = {
    flexDirection: 'row',
    flexWrap: wraps ? 'wrap' : 'nowrap',
    columnGap: SPACING[gap],
    rowGap: SPACING[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, style]} {...props} />;
}
