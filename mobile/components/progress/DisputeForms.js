import { NOTE_LIMITS } from '@manita/rules/jobs.js';
import { useTranslation } from 'react-i18next';
import { useJobForm } from '../../hooks/useJobForm.js';
import { formatName } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import HoursField from '../forms/HoursField.js';
import SubmitButton from '../forms/SubmitButton.js';
import TextField from '../forms/TextField.js';

export function DisputeForm({ job }) {
  const { t } = useTranslation();
  const form = useJobForm(job, 'dispute', { defaultValues: { reason: '', hours: 0 } });
  return (
    <>
      <AppText>{t('dispute.text', { name: formatName(job.helper) })}</AppText>
      <TextField form={form} name="reason" label={t('dispute.reason')} limits={NOTE_LIMITS} />
      <HoursField
        form={form}
        name="hours"
        label={t('dispute.fairHours')}
        hint={t('forms.atMost', { hours: job.actualHours })}
      />
      <SubmitButton form={form} label={t('dispute.send')} />
    </>
  );
}

export function AnswerForm({ job, onSuccess }) {
  const { t } = useTranslation();
  const form = useJobForm(job, 'answer', {
    defaultValues: { answer: job.dispute.answer ?? '' },
    onSuccess,
  });
  return (
    <>
      <TextField form={form} name="answer" label={t('dispute.yourSide')} limits={NOTE_LIMITS} />
      <SubmitButton form={form} label={t('dispute.sendAnswer')} />
    </>
  );
}

export function RulingForm({ job }) {
  const { t } = useTranslation();
  const form = useJobForm(job, 'resolve', { defaultValues: { hours: null, note: '' } });
  return (
    <>
      <AppText>{t('dispute.rulingText')}</AppText>
      <HoursField
        form={form}
        name="hours"
        label={t('dispute.award')}
        presetHours={[...new Set([job.dispute.hours, job.actualHours])]}
        hint={t('disputes.figures', { claimed: job.actualHours, offered: job.dispute.hours })}
      />
      <TextField form={form} name="note" label={t('dispute.rulingNote')} limits={NOTE_LIMITS} />
      <SubmitButton form={form} label={t('dispute.sendRuling')} />
    </>
  );
}
