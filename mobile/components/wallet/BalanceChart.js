import { BALANCE_FLOOR } from '@manita/rules/hours.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Line, Path, Svg } from 'react-native-svg';
import { layout } from '../../styles/layout.js';
import { colors, spacing } from '../../styles/theme.js';
import { formatDate, formatSignedHours } from '../../utils/format.js';
import AppText from '../common/AppText.js';

const HEIGHT = 110;
const WIDTH = 300;
const PADDING = 8;

// The last balance still holds, so its step gets the final tenth of the width.
const TIME_AXIS_WIDTH = 0.9 * WIDTH;

/** A step chart of `history`, a list of `{ createdAt, balance }`, above the floor. */
export default function BalanceChart({ history }) {
  const { t } = useTranslation();
  const balances = history.map(({ balance }) => balance);
  const [startTime, endTime] = [history[0], history.at(-1)].map(
    ({ createdAt }) => new Date(createdAt),
  );
  const maxHours = Math.max(1, ...balances);
  const toX = (time) =>
    ((new Date(time) - startTime) / (endTime - startTime || 1)) * TIME_AXIS_WIDTH;
  const toY = (hours) =>
    PADDING + ((maxHours - hours) / (maxHours - BALANCE_FLOOR)) * (HEIGHT - 2 * PADDING);

  const steps = history.map(({ createdAt, balance }) => `H${toX(createdAt)}V${toY(balance)}`);
  const linePath = `M0 ${toY(0)}${steps.join('')}H${WIDTH}`;
  const description = t('wallet.chartDescription', {
    min: Math.min(...balances),
    max: Math.max(...balances),
  });
  const renderLevel = (hours, color) => (
    <Line x2={WIDTH} y1={toY(hours)} y2={toY(hours)} stroke={color} strokeDasharray="4 4" />
  );

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={styles.axis}>
        {[maxHours, BALANCE_FLOOR].map((hours) => (
          <AppText key={hours} variant="small" allowFontScaling={false}>
            {formatSignedHours(hours)}
          </AppText>
        ))}
      </View>
      <View style={layout.fill}>
        <Svg
          height={HEIGHT}
          width="100%"
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Path d={`${linePath}V${toY(BALANCE_FLOOR)}H0Z`} fill={colors.navyTint} />
          {renderLevel(0, colors.inputBorder)}
          {renderLevel(BALANCE_FLOOR, colors.red)}
          <Path
            d={linePath}
            fill="none"
            stroke={colors.navy}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        </Svg>
        <View style={layout.spread}>
          <AppText variant="small">{formatDate(startTime, 'day')}</AppText>
          <AppText variant="small">{formatDate(endTime, 'day')}</AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  axis: { height: HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
});
