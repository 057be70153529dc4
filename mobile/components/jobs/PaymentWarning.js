import { useTranslation } from 'react-i18next';
import { formatName } from '../../utils/format.js';
import Notice from '../common/Notice.js';
import BudgetWarning from './BudgetWarning.js';

/** Warns both people before the work. Only the author's view of a job has a `budget`. */
export default function PaymentWarning({ job }) {
  const { t } = useTranslation();
  if (!job.mayPayLate || job.doneAt) return null;
  if (job.budget) return <BudgetWarning budget={job.budget} hours={job.estHours} />;
  return (
    <Notice
      tone="gold"
      title={t('jobs.lateTitle')}
      text={t('jobs.lateText', { name: formatName(job.author) })}
    />
  );
}
