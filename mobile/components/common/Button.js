import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { activateTapGuard, useTapGuardStore } from '../../stores/tapGuardStore.js';
import { layout } from '../../styles/layout.js';
import { colors, MIN_TOUCH_SIZE, navyGradient, radii, spacing } from '../../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const VARIANTS = {
  primary: { color: colors.onNavy, backgroundColor: colors.navy },
  gold: { color: colors.text, backgroundColor: colors.gold },
  secondary: {
    color: colors.navy,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  onNavy: {
    color: colors.onNavy,
    backgroundColor: colors.heroOverlay,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  destructive: { color: colors.onNavy, backgroundColor: colors.red },
  caution: {
    color: colors.red,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.red,
  },
  text: { color: colors.link, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.xs },
};

/** Given a `mutation` or a form, the button runs it, shows that it is busy, and is off offline. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  mutation,
  onPress = mutation.run,
  isBusy = mutation?.isPending,
  disabled,
  style,
  ...touchableProps
}) {
  const { color, ...surface } = VARIANTS[variant];
  const isGuarded = useTapGuardStore((state) => state.isActive && Boolean(mutation));

  function handlePress() {
    activateTapGuard();
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || mutation?.isDisabled}
      onPress={handlePress}
      style={[styles.button, surface, isGuarded && styles.guarded, style]}
      {...touchableProps}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={navyGradient}
          start={[0, 0]}
          end={[1, 0]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.content}>
        {isBusy ? (
          <ActivityIndicator color={color} aria-hidden />
        ) : (
          icon && <Icon name={icon} color={color} />
        )}
        <AppText variant="strong" color={color} style={layout.centeredText}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  guarded: { pointerEvents: 'none' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
