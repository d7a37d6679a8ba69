import BottomSheet from '@gorhom/bottom-sheet';
import { StyleSheet } from 'react-native';
import SheetHandle from '../../../components/sheets/SheetHandle';
import { COLORS } from '../../../constants/colors';
import { FLOATING_SHADOW, MOTION_DURATION_MS, RADII } from '../../../constants/layout';

const ANIMATION = { duration: MOTION_DURATION_MS };

/** A bottom sheet without a backdrop, so the map stays usable behind it. */
export default function MapSheet(props) {
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={ANIMATION}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      style={styles.sheet}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  sheet: {
    ...FLOATING_SHADOW,
    backgroundColor: COLORS.card,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
});
