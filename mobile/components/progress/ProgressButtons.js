import { getConcessionHours } from '@manita/rules/jobs.js';
import { FORMER_MEMBER_NAME } from '@manita/rules/profile.js';
import { pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { sendJobAction } from '../../api/postApi.js';
import { useCurrentUserId } from '../../stores/sessionStore.js';
import { formatName } from '../../utils/format.js';
import ConfirmButton from '../common/ConfirmButton.js';
import SheetButton from '../common/SheetButton.js';
import HireButton from '../jobs/HireButton.js';
import CancelPostButton from '../posts/CancelPostButton.js';
import ReceiptButton from '../wallet/ReceiptButton.js';
import ClaimHoursForm from './ClaimHoursForm.js';
import ConfirmPaymentForm from './ConfirmPaymentForm.js';
import { AnswerForm, DisputeForm, RulingForm } from './DisputeForms.js';

export function MarkDoneButton({ job }) {
  const { t } = useTranslation();
  return (
    <SheetButton
      label={t('progress.markDone')}
      renderContent={() => <ClaimHoursForm job={job} />}
    />
  );
}

export function LowerHoursButton({ job }) {
  const { t } = useTranslation();
  return (
    <SheetButton
      label={t('progress.lowerHours')}
      variant="secondary"
      renderContent={(closeSheet) => <ClaimHoursForm job={job} onSuccess={closeSheet} />}
    />
  );
}

export function ConfirmPaymentButton({ job }) {
  const { t } = useTranslation();
  return (
    <SheetButton
      label={t('progress.confirm')}
      title={t('progress.payName', { name: formatName(job.helper) })}
      renderContent={(closeSheet) => <ConfirmPaymentForm job={job} onClose={closeSheet} />}
    />
  );
}

export function DisputeButton({ job }) {
  const { t } = useTranslation();
  return (
    <SheetButton
      label={t('dispute.button')}
      variant="caution"
      renderContent={() => <DisputeForm job={job} />}
    />
  );
}

export function AnswerButton({ job }) {
  const { t } = useTranslation();
  const hasAnswered = Boolean(job.dispute.answer);
  return (
    <SheetButton
      label={t(hasAnswered ? 'dispute.editAnswer' : 'dispute.answer')}
      variant={hasAnswered ? 'secondary' : 'primary'}
      renderContent={(closeSheet) => <AnswerForm job={job} onSuccess={closeSheet} />}
    />
  );
}

export function RuleButton({ job }) {
  const { t } = useTranslation();
  return <SheetButton label={t('dispute.rule')} renderContent={() => <RulingForm job={job} />} />;
}

function getGiveWayMessageKey({ budget }, hours) {
  if (hours === 0) return 'dispute.giveWayToNothingMessage';
  return hours > budget?.spendable ? 'dispute.giveWayOverdueMessage' : 'dispute.giveWayMessage';
}

export function GiveWayButton({ job }) {
  const { t } = useTranslation();
  const hours = getConcessionHours({ ...job, disputeHours: job.dispute.hours }, useCurrentUserId());
  return (
    <ConfirmButton
      label={t('dispute.giveWay', { hours })}
      variant="secondary"
      message={t(getGiveWayMessageKey(job, hours), { hours })}
      mutate={() => sendJobAction(job.id, 'resolve', { hours })}
    />
  );
}

function ReopenButton({ job, actionName, person }) {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      label={t(`progress.${actionName}.button`)}
      variant="caution"
      message={t(`progress.${actionName}.message`, { name: formatName(person) })}
      mutate={() => sendJobAction(job.id, actionName)}
    />
  );
}

export function WithdrawButton({ job }) {
  return <ReopenButton job={job} actionName="withdraw" person={job.author} />;
}

export function ReleaseButton({ job }) {
  return <ReopenButton job={job} actionName="release" person={job.helper} />;
}

export function CancelJobButton({ job }) {
  return <CancelPostButton post={job} />;
}

export function JobReceiptButton({ job }) {
  return <ReceiptButton transactionId={job.transactionId} />;
}

export function AskAgainButton({ job }) {
  const { t } = useTranslation();
  if (!job.viewer.isMember || job.helper.displayName === FORMER_MEMBER_NAME) return null;
  const template = pick(job, ['id', 'title', 'description', 'skills', 'estHours', 'placeText']);
  return (
    <HireButton
      label={t('progress.askAgain')}
      icon="repeat"
      variant="secondary"
      communityId={job.communityId}
      person={job.helper}
      template={template}
    />
  );
}
