import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { buildConversationUrl, buildMessagesUrl } from '../../api/chatApi.js';
import MessageBubble from '../../components/chat/MessageBubble.js';
import MessageComposer from '../../components/chat/MessageComposer.js';
import ActionBar from '../../components/common/ActionBar.js';
import Avatar from '../../components/common/Avatar.js';
import EmptyState from '../../components/common/EmptyState.js';
import Notice from '../../components/common/Notice.js';
import PagedList from '../../components/common/PagedList.js';
import Screen from '../../components/common/Screen.js';
import Touchable from '../../components/common/Touchable.js';
import { useQuery, useRecordQuery } from '../../hooks/useQuery.js';
import { markConversationRead, useSocketStore } from '../../services/realtime.js';
import { useOutboxStore } from '../../stores/outboxStore.js';
import { useCurrentUserId } from '../../stores/sessionStore.js';
import { MIN_TOUCH_SIZE } from '../../styles/theme.js';
import { translateError } from '../../utils/errorMessages.js';
import { formatName } from '../../utils/format.js';

/** Reports the conversation read while it is visible, and again after the socket reconnects. */
function useReadReceipt(conversationId, unreadMessageId) {
  const isFocused = useIsFocused();
  const socketOpenCount = useSocketStore((state) => state.openCount);
  useEffect(() => {
    if (isFocused && unreadMessageId) markConversationRead(conversationId);
  }, [conversationId, unreadMessageId, isFocused, socketOpenCount]);
}

export default function ConversationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { conversationId } = route.params;
  const userId = useCurrentUserId();
  const { summary: conversation } = useRecordQuery(
    buildConversationUrl(conversationId),
    conversationId,
  );
  const query = useQuery(buildMessagesUrl(conversationId));
  const outbox = useOutboxStore((state) => state.messages);

  const storedMessages = query.data?.items ?? [];
  const unsentMessages = outbox.filter(
    (message) =>
      message.conversationId === conversationId &&
      !storedMessages.some(({ id }) => id === message.id),
  );
  const messages = [...unsentMessages.reverse(), ...storedMessages];
  useReadReceipt(
    conversationId,
    storedMessages.find(({ senderId, readAt }) => senderId !== userId && !readAt)?.id,
  );

  const { counterpart, refusalCode } = conversation ?? {};
  const actions = counterpart && (
    <Touchable
      aria-label={t('chat.viewProfile')}
      onPress={() => navigation.navigate('MemberProfile', { userId: counterpart.id })}
    >
      <Avatar person={counterpart} size={MIN_TOUCH_SIZE} />
    </Touchable>
  );
  const footer = (
    <ActionBar>
      {refusalCode ? (
        <Notice tone="neutral" text={translateError({ code: refusalCode })} />
      ) : (
        <MessageComposer conversationId={conversationId} />
      )}
    </ActionBar>
  );

  return (
    <Screen
      title={counterpart ? formatName(counterpart) : t('tabs.Chats')}
      actions={actions}
      footer={footer}
    >
      <PagedList
        inverted={messages.length > 0}
        query={query}
        items={messages}
        empty={<EmptyState icon="chatbubble-ellipses" title={t('chat.sayHello')} />}
        renderItem={(message) => (
          <MessageBubble message={message} isOwn={(message.senderId ?? userId) === userId} />
        )}
      />
    </Screen>
  );
}
