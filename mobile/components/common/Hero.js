import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { colors, navyGradient, radii, shadows, spacing } from '../../styles/theme.js';
import AppText from './AppText.js';

/** The navy gradient card. `figures` is a list of `{ label, value }`. */
export default function Hero({
  leading,
  label,
  title,
  titleVariant = 'title',
  subtitle,
  figures,
  children,
}) {
  return (
    <View style={styles.shadow}>
      <LinearGradient colors={navyGradient} start={[0, 0]} end={[1, 1]} style={styles.hero}>
        <View style={styles.disc} />
        {leading}
        <View style={layout.tightStack}>
          {Boolean(label) && (
            <AppText variant="label" color={colors.goldOnNavy}>
              {label}
            </AppText>
          )}
          <AppText role="heading" variant={titleVariant} color={colors.onNavy}>
            {title}
          </AppText>
          {Boolean(subtitle) && <AppText color={colors.onNavyMuted}>{subtitle}</AppText>}
        </View>
        {children}
        {figures && (
          <View style={styles.strip}>
            {figures.map((figure) => (
              <View
                key={figure.label}
                accessible
                style={[styles.figure, figures.length > 3 && styles.halfWidth]}
              >
                <AppText variant="heading" color={colors.onNavy}>
                  {figure.value}
                </AppText>
                <AppText variant="small" color={colors.onNavyMuted}>
                  {figure.label}
                </AppText>
              </View>
            ))}
          </View>
        )}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: radii.hero, backgroundColor: colors.navy, boxShadow: shadows.raised },
  hero: { padding: spacing.xl, gap: spacing.lg, borderRadius: radii.hero, overflow: 'hidden' },
  disc: {
    position: 'absolute',
    top: -56,
    right: -44,
    width: 170,
    height: 170,
    borderRadius: 85,
    backgroundColor: colors.heroOverlay,
  },
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.heroOverlay,
  },
  figure: { flexGrow: 1, alignItems: 'center', padding: spacing.sm },
  halfWidth: { minWidth: '50%' },
});
