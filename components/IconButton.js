import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../constants/layout';
import Icon from './Icon';
import Touchable from './Touchable';

/** A square touch target around `icon`, or around `children` when there is no icon. */
export default function IconButton({ icon, label, color, size = 22, style, children, ...props }) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, icon && props.disabled && styles.disabled, style]}
      {...props}
    >
      {icon ? <Icon name={icon} size={size} color={color} /> : children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.3 },
});
