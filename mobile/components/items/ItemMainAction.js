import { getItemParties } from '@manita/rules/items.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { sendPostAction } from '../../api/postApi.js';
import { useCurrentUserId } from '../../stores/sessionStore.js';
import MessageButton from '../chat/MessageButton.js';
import ActionBar from '../common/ActionBar.js';
import Button from '../common/Button.js';
import ConfirmButton from '../common/ConfirmButton.js';

function ReceivedButton({ item }) {
  const { t } = useTranslation();
  const hours = item.credits ?? 0;
  return (
    <ConfirmButton
      label={t('item.received')}
      message={t(hours > 0 ? 'item.receivedMessage' : 'item.receivedFreeMessage', { hours })}
      mutate={() => sendPostAction(item.id, 'received', { expectedCredits: hours })}
    />
  );
}

export default function ItemMainAction({ post: item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useCurrentUserId();
  const { status, viewer } = item;

  if (status === 'reserved' && getItemParties(item).receiverId === userId) {
    return (
      <ActionBar>
        <ReceivedButton item={item} />
      </ActionBar>
    );
  }
  if (status === 'open' && item.authorId === userId) {
    return (
      <ActionBar>
        <Button
          label={t('item.reserve')}
          onPress={() =>
            navigation.navigate('ReserveItem', { postId: item.id, communityId: item.communityId })
          }
        />
      </ActionBar>
    );
  }
  if (status === 'closed' || viewer.isParty || !viewer.isMember) return null;
  return (
    <ActionBar>
      <MessageButton userId={item.authorId} label={t('item.messageOwner')} variant="primary" />
    </ActionBar>
  );
}
