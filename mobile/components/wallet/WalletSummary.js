import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatHours, formatSignedHours } from '../../utils/format.js';
import Card from '../common/Card.js';
import Hero from '../common/Hero.js';
import Notice from '../common/Notice.js';
import BalanceChart from './BalanceChart.js';
import BalanceGauge from './BalanceGauge.js';

const FIGURE_NAMES = ['earned', 'spent', 'promised', 'awaited'];

function WalletSummary({ summary }) {
  const { t } = useTranslation();
  const { balance, spendable, held, history } = summary;
  const figures = FIGURE_NAMES.map((name) => ({
    label: t(`wallet.figures.${name}`),
    value: formatHours(summary[name]),
  }));

  return (
    <>
      <Hero
        label={t('wallet.balance')}
        title={formatSignedHours(balance)}
        titleVariant="display"
        subtitle={t('wallet.spendable', { count: spendable })}
        figures={FIGURE_NAMES.some((name) => summary[name] > 0) && figures}
      >
        <BalanceGauge balance={balance} />
      </Hero>
      {held > 0 && <Notice text={t('wallet.held', { hours: held })} />}
      {history.length > 1 && (
        <Card icon="trending-up" title={t('wallet.chartTitle')}>
          <BalanceChart history={history} />
        </Card>
      )}
    </>
  );
}

export default memo(WalletSummary);
