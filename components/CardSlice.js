import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { RADII } from '../constants/layout';

/** One row of a virtualized list, drawn so that adjacent rows form a Card. */
export default function CardSlice({ isFirst, isLast, children }) {
  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  slice: {
    backgroundColor: COLORS.card,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: COLORS.border,
    borderBottomColor: COLORS.divider,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomColor: COLORS.border,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
