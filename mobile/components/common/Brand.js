import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import logoImage from '../../assets/logo.png';
import { layout } from '../../styles/layout.js';
import { colors, navyGradient, radii, spacing } from '../../styles/theme.js';
import AppText from './AppText.js';

export default function Brand() {
  const { t } = useTranslation();
  return (
    <View style={styles.brand}>
      <View style={styles.halo}>
        <LinearGradient colors={navyGradient} start={[0, 0]} end={[1, 1]} style={styles.tile}>
          <Image aria-hidden source={logoImage} style={styles.logo} />
        </LinearGradient>
      </View>
      <AppText role="heading" variant="display" color={colors.navy}>
        {t('app.name')}
      </AppText>
      <AppText variant="strong" color={colors.goldText} style={layout.centeredText}>
        {t('app.tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.xs },
  halo: { padding: spacing.md, borderRadius: 36, backgroundColor: colors.navyTint },
  tile: { padding: 10, borderRadius: radii.sheet },
  logo: { width: 72, height: 72 },
});
