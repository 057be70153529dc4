import { useTranslation } from 'react-i18next';
import Notice from '../common/Notice.js';

/** Shows an author the sums behind "payment may not fit". */
export default function BudgetWarning({ budget: { spendable, promised }, hours }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="gold"
      title={t('jobs.budgetTitle')}
      text={t(promised > 0 ? 'jobs.budgetTextWithPromises' : 'jobs.budgetText', {
        spendable,
        promised,
        hours,
      })}
    />
  );
}
