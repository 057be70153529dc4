import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, shadows, spacing } from '../../styles/theme.js';

/** The sticky bar that holds a screen's main action. */
export default function ActionBar({ isAboveTabBar = false, children }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(isAboveTabBar ? 0 : insets.bottom, spacing.md);
  return <View style={[styles.bar, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    gap: spacing.sm,
    backgroundColor: colors.card,
    boxShadow: shadows.bar,
  },
});
