import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a Pressable with the button role and pressed and disabled styles. */
export function PressableArea({ role = 'button', disabled, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.68 },
  disabled: { opacity: 0.5 },
});
