import { StyleSheet } from 'react-native';
import { COLORS } from '../constants/colors';
import { RADII, SPACING } from '../constants/layout';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** An icon over a label, for a row of equally wide actions. */
export default function QuickAction({ icon, label, ...props }) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.action, props.disabled && styles.disabled]}
      pressedStyle={styles.pressed}
      {...props}
    >
      <Icon name={icon} />
      <Text variant="badge" color="body" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
    borderRadius: RADII.control,
    backgroundColor: COLORS.card,
  },
  pressed: { backgroundColor: COLORS.pressed },
  disabled: { opacity: 0.4 },
});
