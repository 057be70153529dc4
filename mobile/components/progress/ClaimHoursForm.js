import { getMaxClaimableHours } from '@manita/rules/jobs.js';
import { useTranslation } from 'react-i18next';
import { useJobForm } from '../../hooks/useJobForm.js';
import { formatName } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import HoursField from '../forms/HoursField.js';
import SubmitButton from '../forms/SubmitButton.js';

/** Marks a job done, or lowers the claim. */
export default function ClaimHoursForm({ job, onSuccess }) {
  const { t } = useTranslation();
  const isLowering = Boolean(job.doneAt);
  const form = useJobForm(job, 'done', {
    defaultValues: { actualHours: job.owedHours ?? job.estHours },
    onSuccess,
  });

  return (
    <>
      <AppText>
        {t(isLowering ? 'progress.lowerText' : 'progress.claimText', {
          name: formatName(job.author),
        })}
      </AppText>
      <HoursField
        form={form}
        name="actualHours"
        label={t('progress.hoursWorked')}
        hint={t('forms.atMost', { hours: getMaxClaimableHours(job) })}
      />
      <SubmitButton form={form} label={t('progress.sendHours')} />
    </>
  );
}
