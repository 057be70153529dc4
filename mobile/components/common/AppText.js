import { StyleSheet, Text } from 'react-native';
import { textVariants } from '../../styles/theme.js';

// Large type needs less enlargement, and would otherwise break inside words on a narrow phone.
const MAX_FONT_SCALES = { display: 1.3, title: 1.5, heading: 1.6 };
const DEFAULT_MAX_FONT_SCALE = 2;

export default function AppText({ variant = 'body', color, style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[styles.text, textVariants[variant], color && { color }, style]}
      {...textProps}
    />
  );
}

// The typeface sets tightly, which hurts at small sizes.
const styles = StyleSheet.create({ text: { flexShrink: 1, letterSpacing: 0.15 } });
