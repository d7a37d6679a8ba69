import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS } from '../constants/colors';
import { PAGE_MARGIN, SPACING } from '../constants/layout';

/** A bar of actions pinned under a screen's content. */
export default function Footer({ style, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, style]}>
      {children}
      {/* Extends the bar's colour under the home indicator. */}
      <View style={[styles.insetCover, { height: bottom, bottom: -bottom }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  insetCover: {
    position: 'absolute',
    left: 0,
    right: 0,

    backgroundColor: COLORS.card,
  },
});
