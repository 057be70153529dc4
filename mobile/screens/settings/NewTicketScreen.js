import { TICKET_BODY_LIMITS, TICKET_SUBJECT_LIMITS, ticketSchema } from '@manita/rules/support.js';
import { useTranslation } from 'react-i18next';
import { createTicket } from '../../api/accountApi.js';
import Card from '../../components/common/Card.js';
import Notice from '../../components/common/Notice.js';
import FormScreen from '../../components/forms/FormScreen.js';
import TextField from '../../components/forms/TextField.js';
import { useAppForm } from '../../hooks/useAppForm.js';

/** A support request, or a report when the route has a `target`. */
export default function NewTicketScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { subject = '', target } = route.params ?? {};
  const form = useAppForm({
    schema: ticketSchema,
    defaultValues: { subject, body: '' },
    draftKey: target ? `report.${Object.values(target)}` : 'ticket',
    save: (values, id) => createTicket({ ...values, ...target, id }),
    onSuccess: () => navigation.popTo('Support'),
  });

  return (
    <FormScreen
      title={t(target ? 'support.report' : 'support.newTicket')}
      form={form}
      submitLabel={t('support.send')}
    >
      <Notice text={t(target ? 'support.reportText' : 'support.text')} />
      <Card>
        <TextField
          form={form}
          name="subject"
          label={t('support.subject')}
          limits={TICKET_SUBJECT_LIMITS}
        />
        <TextField form={form} name="body" label={t('support.body')} limits={TICKET_BODY_LIMITS} />
      </Card>
    </FormScreen>
  );
}
