import { correctionSchema, NOTE_LIMITS } from '@manita/rules/jobs.js';
import { useTranslation } from 'react-i18next';
import { correctPayment } from '../../api/walletApi.js';
import { useAppForm } from '../../hooks/useAppForm.js';
import { useCurrentUserId } from '../../stores/sessionStore.js';
import { formatName } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import SheetButton from '../common/SheetButton.js';
import HoursField from '../forms/HoursField.js';
import SubmitButton from '../forms/SubmitButton.js';
import TextField from '../forms/TextField.js';
import NeutralAdminNotice from '../progress/NeutralAdminNotice.js';

const formSchema = correctionSchema.omit({ id: true });

function CorrectionForm({ payment, onSuccess }) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: formSchema,
    defaultValues: { hours: payment.netHours, reason: '' },
    draftKey: `correction.${payment.id}`,
    save: (values, id) => correctPayment(payment.id, { ...values, id }),
    onSuccess,
  });

  return (
    <>
      <AppText>
        {t('correction.text', {
          payer: formatName(payment.payer),
          recipient: formatName(payment.recipient),
        })}
      </AppText>
      <HoursField
        form={form}
        name="hours"
        label={t('correction.hours')}
        hint={t('forms.atMost', { hours: payment.netHours })}
      />
      <TextField form={form} name="reason" label={t('correction.reason')} limits={NOTE_LIMITS} />
      <SubmitButton form={form} label={t('correction.send')} />
    </>
  );
}

export default function CorrectionButton({ payment }) {
  const { t } = useTranslation();
  if (payment.fromUserId === useCurrentUserId()) {
    return (
      <NeutralAdminNotice
        text={t('correction.needsOtherAdmin')}
        communityId={payment.communityId}
        canPromote
      />
    );
  }
  return (
    <SheetButton
      label={t('correction.button')}
      variant="caution"
      renderContent={(closeSheet) => <CorrectionForm payment={payment} onSuccess={closeSheet} />}
    />
  );
}
