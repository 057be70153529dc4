import { BALANCE_FLOOR } from '@manita/rules/hours.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { colors } from '../../styles/theme.js';
import { formatSignedHours } from '../../utils/format.js';
import AppText from '../common/AppText.js';

const SCALE_STEP_HOURS = 5;

/** Shows how far the balance is above the floor, with a mark at zero. */
export default function BalanceGauge({ balance }) {
  const { t } = useTranslation();
  const maxHours = (Math.floor(Math.max(balance, 0) / SCALE_STEP_HOURS) + 1) * SCALE_STEP_HOURS;
  const toPercentage = (hours) =>
    `${(100 * (hours - BALANCE_FLOOR)) / (maxHours - BALANCE_FLOOR)}%`;

  return (
    <View style={layout.tightStack}>
      <View style={styles.track}>
        <View style={[styles.fill, { width: toPercentage(balance) }]} />
        <View style={[styles.zeroMark, { left: toPercentage(0) }]} />
      </View>
      <View style={layout.spread}>
        <AppText variant="small" color={colors.onNavyMuted}>
          {t('wallet.floor', { hours: BALANCE_FLOOR })}
        </AppText>
        <AppText aria-hidden variant="small" color={colors.onNavyMuted}>
          {formatSignedHours(maxHours)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: 5, backgroundColor: colors.secondary },
  fill: { height: 10, borderRadius: 5, backgroundColor: colors.goldOnNavy },
  zeroMark: { position: 'absolute', top: -3, width: 2, height: 16, backgroundColor: colors.onNavy },
});
