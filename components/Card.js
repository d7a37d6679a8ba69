import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { RADII, SPACING } from '../constants/layout';

/** Rows separated by dividers, or with `isPadded` free content. */
export default function Card({ isPadded, style, children }) {
  if (isPadded) return <View style={[styles.card, styles.padded, style]}>{children}</View>;
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: COLORS.card,
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
  divider: { height: 1, backgroundColor: COLORS.divider },
});
