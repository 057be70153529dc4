import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../styles/theme.js';

/** The base of everything tappable: a role, a 44-point target and pressed feedback. */
export default function Touchable({ style, disabled, onPress, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
