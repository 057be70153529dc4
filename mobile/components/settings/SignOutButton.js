import { useTranslation } from 'react-i18next';
import { signOut } from '../../services/session.js';
import { useOutboxStore } from '../../stores/outboxStore.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import SheetButton from '../common/SheetButton.js';

export default function SignOutButton() {
  const { t } = useTranslation();
  const count = useOutboxStore((state) => state.messages.length);

  const renderContent = () => (
    <>
      <AppText>{t('settings.signOutMessage')}</AppText>
      {count > 0 && <Notice tone="gold" text={t('settings.unsentMessages', { count })} />}
      <Button label={t('settings.signOut')} onPress={signOut} />
    </>
  );
  return (
    <SheetButton
      worksOffline
      label={t('settings.signOut')}
      icon="log-out-outline"
      variant="secondary"
      renderContent={renderContent}
    />
  );
}
