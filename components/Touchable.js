import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with a role and a pressed state. `onPress` receives no event. */
export default function Touchable({
  role = 'button',
  style,
  pressedStyle = styles.pressed,
  onPress,
  ...props
}) {
  return (
    <Pressable
      role={role}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
