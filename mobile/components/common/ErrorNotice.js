import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { translateError } from '../../utils/errorMessages.js';
import Notice from './Notice.js';

/** Shows and announces why a write failed. */
export default function ErrorNotice({ error, message = error && translateError(error) }) {
  const { t } = useTranslation();
  useAnnouncement(message);

  if (!message) return null;
  const hours = error?.missingHours;
  return (
    <Notice
      role="alert"
      tone="red"
      title={message}
      text={hours && t('wallet.missing', { hours })}
    />
  );
}
