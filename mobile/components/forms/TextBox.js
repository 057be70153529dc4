import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { colors, fonts, spacing } from '../../styles/theme.js';
import Icon from '../common/Icon.js';

/** A bordered text input, with an optional leading `icon` and `trailing` control. */
export default function TextBox({
  label,
  icon,
  trailing,
  hasError,
  inputStyle,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[layout.input, isFocused && styles.focused, hasError && styles.invalid]}>
      {icon && <Icon name={icon} color={colors.muted} />}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[styles.input, inputStyle]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  focused: { borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}` },
  invalid: { borderColor: colors.red, boxShadow: `0 0 0 1px ${colors.red}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: spacing.md,
    paddingLeft: 0,
    paddingRight: spacing.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
});
