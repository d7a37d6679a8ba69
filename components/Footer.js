import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { PAGE_MARGIN, SPACING } from '../constants/layout';

// Taller than any home indicator.
const INSET_COVER_HEIGHT = 80;

/** A bar of actions pinned under a screen's content. */
export default function Footer({ style, children }) {
  return (
    <View style={[styles.footer, style]}>
      {children}
      <View style={styles.insetCover} />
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
    bottom: -INSET_COVER_HEIGHT,
    height: INSET_COVER_HEIGHT,
    backgroundColor: COLORS.card,
  },
});
