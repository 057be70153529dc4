import { HOME_URL } from '../api/accountApi.js';
import { buildMessagesUrl, CONVERSATIONS_URL } from '../api/chatApi.js';
import { markMessageRefused, removeFromOutbox } from '../stores/outboxStore.js';
import { refreshQuery, scheduleLiveRefresh, updateQueryData } from './queries.js';

function updateMessages(conversationId, update) {
  updateQueryData(buildMessagesUrl(conversationId), (list) => ({
    ...list,
    items: update(list.items),
  }));
}

function storeMessage({ type, sender, ...message }) {
  updateMessages(message.conversationId, (messages) =>
    [message, ...messages.filter(({ id }) => id !== message.id)].sort(
      (first, second) => second.sequenceNumber - first.sequenceNumber,
    ),
  );
  removeFromOutbox(message.id);
  refreshQuery(CONVERSATIONS_URL);
}

function storeReadReceipt({ conversationId, readerId, readAt, lastSequenceNumber }) {
  const isNowRead = (message) =>
    message.senderId !== readerId && message.sequenceNumber <= lastSequenceNumber;
  updateMessages(conversationId, (messages) =>
    messages.map((message) =>
      !message.readAt && isNowRead(message) ? { ...message, readAt } : message,
    ),
  );
}

function storeUnreadCounts({ count, conversationId, unreadCount }) {
  updateQueryData(HOME_URL, (home) => ({ ...home, unreadMessageCount: count }));
  updateQueryData(CONVERSATIONS_URL, (list) => ({
    ...list,
    items: list.items.map((item) => (item.id === conversationId ? { ...item, unreadCount } : item)),
  }));
}

const FRAME_HANDLERS = {
  'message.new': storeMessage,
  'message.read': storeReadReceipt,
  'message.refused': markMessageRefused,
  'unread.count': storeUnreadCounts,
  'activity.new': scheduleLiveRefresh,
  'data.changed': scheduleLiveRefresh,
};

/** Brings the cache and the outbox up to date with a frame from the server. */
export function applyServerFrame(frame) {
  FRAME_HANDLERS[frame.type]?.(frame);
}
