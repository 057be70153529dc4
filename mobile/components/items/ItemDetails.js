import { useTranslation } from 'react-i18next';
import { sendPostAction } from '../../api/postApi.js';
import { useCurrentUserId } from '../../stores/sessionStore.js';
import { formatName } from '../../utils/format.js';
import MessageButton from '../chat/MessageButton.js';
import ConfirmButton from '../common/ConfirmButton.js';
import Notice from '../common/Notice.js';
import ReceiptButton from '../wallet/ReceiptButton.js';

export default function ItemDetails({ post: item }) {
  const { t } = useTranslation();
  const isAuthor = item.authorId === useCurrentUserId();
  if (item.transactionId) return <ReceiptButton transactionId={item.transactionId} />;
  if (item.status !== 'reserved' || !item.viewer.isParty) return null;

  return (
    <>
      <Notice
        tone="teal"
        title={
          isAuthor
            ? t('item.reservedFor', { name: formatName(item.reservedFor) })
            : t('item.reservedForYou')
        }
        text={t('item.reservedText')}
      />
      <MessageButton userId={isAuthor ? item.reservedForId : item.authorId} />
      <ConfirmButton
        label={t('item.release')}
        variant="secondary"
        message={t('item.releaseMessage')}
        mutate={() => sendPostAction(item.id, 'unreserve')}
      />
    </>
  );
}
