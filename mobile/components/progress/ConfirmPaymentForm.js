import { BALANCE_FLOOR } from '@manita/rules/hours.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { sendJobAction } from '../../api/postApi.js';
import { useMutation } from '../../hooks/useMutation.js';
import { formatDate, formatHours, formatSignedHours } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import Notice from '../common/Notice.js';
import ValueTable from '../common/ValueTable.js';
import SubmitButton from '../forms/SubmitButton.js';
import EarningSuggestions from './EarningSuggestions.js';

export default function ConfirmPaymentForm({ job, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { estHours, actualHours, owedHours, budget, ruling } = job;
  const payment = useMutation(() => sendJobAction(job.id, 'confirm'), {
    onSuccess: ({ transactionId }) => navigation.navigate('Receipt', { transactionId }),
  });

  const isUnaffordable = owedHours > budget.spendable;
  const rows = [
    { label: t('progress.estimated'), value: formatHours(estHours) },
    { label: t('progress.claimed'), value: formatHours(actualHours) },
    ruling && { label: t('progress.awarded'), value: formatHours(ruling.hours) },
    { label: t('progress.balanceNow'), value: formatSignedHours(budget.balance) },
    { label: t('progress.balanceAfter'), value: formatSignedHours(budget.balance - owedHours) },
  ];

  return (
    <>
      <ValueTable rows={rows} />
      {!job.isOverdue && (
        <AppText variant="caption">
          {t('progress.autoConfirm', { date: formatDate(job.autoConfirmAt, 'dayAndTime') })}
        </AppText>
      )}
      {isUnaffordable && !payment.error && (
        <Notice tone="gold" text={t('progress.pastFloor', { hours: BALANCE_FLOOR })} />
      )}
      <SubmitButton
        form={payment}
        variant={isUnaffordable ? 'secondary' : 'primary'}
        label={t('progress.pay', { hours: owedHours })}
      />
      {payment.error?.code === 'not_enough_credits' && (
        <EarningSuggestions communityId={job.communityId} onNavigate={onClose} />
      )}
    </>
  );
}
