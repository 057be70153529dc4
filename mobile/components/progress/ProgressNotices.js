import { useTranslation } from 'react-i18next';
import Notice from '../common/Notice.js';
import PaymentWarning from '../jobs/PaymentWarning.js';
import EarningSuggestions from './EarningSuggestions.js';
import NeutralAdminNotice from './NeutralAdminNotice.js';

export default function ProgressNotices({ job }) {
  const { t } = useTranslation();
  const { communityId, owedHours, paidHours, budget } = job;
  const shortfallHours = paidHours === null ? 0 : owedHours - paidHours;

  return (
    <>
      <PaymentWarning job={job} />
      {job.hasNeutralAdmin === false && (
        <NeutralAdminNotice
          text={t('dispute.needsNeutralAdmin')}
          communityId={communityId}
          canPromote={job.viewer.isAdmin}
        />
      )}
      {shortfallHours > 0 && (
        <Notice tone="gold" text={t('progress.shortfall', { hours: shortfallHours })} />
      )}
      {job.isOverdue && budget && (
        <>
          <Notice
            tone="red"
            title={t('errors.not_enough_credits')}
            text={t('wallet.missing', { hours: owedHours - budget.spendable })}
          />
          <EarningSuggestions communityId={communityId} />
        </>
      )}
    </>
  );
}
