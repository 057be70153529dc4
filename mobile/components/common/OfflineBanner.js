import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../stores/connectionStore.js';
import { colors, spacing } from '../../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

export default function OfflineBanner() {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <View accessible role="alert" style={styles.banner}>
      <Icon name="cloud-offline" size={16} color={colors.goldText} />
      <AppText variant="label" color={colors.text}>
        {t('common.offline')}
      </AppText>
      <AppText variant="caption">{t('common.offlineHint')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.goldTint,
  },
});
