import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';

export default function SheetHandle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADII.round,
    backgroundColor: COLORS.inputBorder,
  },
});
