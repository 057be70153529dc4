import { StyleSheet, View } from 'react-native';
import { formatDecimal } from '../../services/i18n.js';
import { colors, spacing } from '../../styles/theme.js';
import { formatDate, formatHours } from '../../utils/format.js';
import AppText from '../common/AppText.js';

const MAX_BAR_HEIGHT = 110;

export default function MonthlyHoursChart({ hoursByMonth }) {
  const maxHours = Math.max(1, ...hoursByMonth.map(({ hours }) => hours));
  return (
    <View style={styles.chart}>
      {hoursByMonth.map(({ month, hours }) => (
        <View
          key={month}
          accessible
          role="img"
          aria-label={`${formatDate(month, 'month')}: ${formatHours(hours)}`}
          style={styles.column}
        >
          <AppText variant="small" color={colors.text} allowFontScaling={false}>
            {formatDecimal(hours)}
          </AppText>
          <View style={[styles.bar, { height: (hours / maxHours) * MAX_BAR_HEIGHT }]} />
          <AppText variant="small" maxFontSizeMultiplier={1.3}>
            {formatDate(month, 'shortMonth')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: {
    width: '64%',
    minHeight: 2,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: colors.navy,
  },
});
