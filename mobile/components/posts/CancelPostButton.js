import { useTranslation } from 'react-i18next';
import { sendPostAction } from '../../api/postApi.js';
import ConfirmButton from '../common/ConfirmButton.js';

export default function CancelPostButton({ post }) {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      label={t(`post.cancel.${post.kind}.button`)}
      variant="caution"
      message={t(`post.cancel.${post.kind}.message`)}
      mutate={() => sendPostAction(post.id, 'cancel')}
    />
  );
}
