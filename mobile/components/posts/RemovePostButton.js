import { useTranslation } from 'react-i18next';
import { sendPostAction } from '../../api/postApi.js';
import ConfirmButton from '../common/ConfirmButton.js';

export default function RemovePostButton({ post, ...buttonProps }) {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      label={t('post.remove')}
      variant="caution"
      message={t('post.removeMessage', { title: post.title })}
      mutate={() => sendPostAction(post.id, 'remove')}
      {...buttonProps}
    />
  );
}
