import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/colors';
import { CONTROL_HEIGHT, RADII, SPACING } from '../../constants/layout';
import Text from '../Text';

/** A label above a control, and its error or hint below. */
export default function Field({ label, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(error) && (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

export const controlStyles = StyleSheet.create({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
    borderRadius: RADII.control,
    backgroundColor: COLORS.card,
  },
  focused: { borderColor: COLORS.accent, boxShadow: `0 0 0 1px ${COLORS.accent}` },
  invalid: { borderColor: COLORS.danger },
});

const styles = StyleSheet.create({ field: { gap: SPACING.xs } });
