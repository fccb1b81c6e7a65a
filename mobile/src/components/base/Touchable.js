import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../styles/tokens';

/** A Pressable with a role, the minimum touch target, and pressed and disabled feedback. */
export function Touchable({ role = 'button', style, disabled, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
