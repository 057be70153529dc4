import { useTranslation } from 'react-i18next';
import ActionBar from '../common/ActionBar.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import ScrollScreen from '../common/ScrollScreen.js';
import SubmitButton from './SubmitButton.js';

export default function FormScreen({ form, submitLabel, children, ...screenProps }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      {...screenProps}
      footer={
        <ActionBar>
          <SubmitButton form={form} label={submitLabel} />
        </ActionBar>
      }
    >
      {form.isDraftRestored && (
        <Notice text={t('forms.draftRestored')}>
          <Button label={t('forms.discardDraft')} variant="text" onPress={form.discardDraft} />
        </Notice>
      )}
      {children}
    </ScrollScreen>
  );
}
