import { ActivityIndicator, StyleSheet } from 'react-native';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { COLORS } from '../../../constants/colors';
import { CONTROL_HEIGHT, FLOATING_SHADOW, RADII } from '../../../constants/layout';

const PRIMARY_SIZE = 56;

/** A square button that floats over a map. */
export default function MapButton({ icon, label, isPrimary, isBusy = false, onPress }) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      style={[styles.button, isPrimary && styles.primary]}
      pressedStyle={isPrimary ? styles.primaryPressed : styles.pressed}
      onPress={onPress}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={COLORS.title} />
      ) : (
        <Icon name={icon} size={isPrimary ? 28 : 22} color={isPrimary ? 'onNavy' : 'title'} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...FLOATING_SHADOW,
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: COLORS.card,
  },
  pressed: { backgroundColor: COLORS.pressed },
  primary: { width: PRIMARY_SIZE, height: PRIMARY_SIZE, backgroundColor: COLORS.primary },
  primaryPressed: { backgroundColor: COLORS.primaryPressed },
});
