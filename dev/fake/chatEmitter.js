import { messageSchema } from '@manita/rules/messages.js';
import { parseInput } from '@manita/rules/validation.js';
import { getConversationView, listUnreadMessages } from './chatRoutes.js';

/** Returns a `createSocket` whose sockets exchange the chat events in memory. */
export function createChatEmitter(state) {
  const sockets = new Set();

  function emitFrame(userIds, frame) {
    for (const socket of sockets) {
      if (userIds.includes(socket.userId)) socket.onmessage?.({ data: JSON.stringify(frame) });
    }
  }

  function emitUnreadCount(userId, conversationId) {
    const { unreadCount } = getConversationView(state, conversationId, userId);
    emitFrame([userId], {
      type: 'unread.count',
      conversationId,
      unreadCount,
      count: listUnreadMessages(state, userId).length,
    });
  }

  function sendMessage(senderId, frame) {
    try {
      const content = parseInput(messageSchema, frame);
      const { memberIds, counterpart } = getConversationView(
        state,
        content.conversationId,
        senderId,
      );
      const delivery = { senderId, recipientId: counterpart.id, sentAt: new Date(), readAt: null };
      const message = state.insert('messages', {
        ...content,
        ...delivery,
        sequenceNumber: state.messages.length + 1,
      });
      emitFrame(memberIds, { type: 'message.new', ...message, sender: state.getPerson(senderId) });
      emitUnreadCount(counterpart.id, content.conversationId);
    } catch ({ code }) {
      emitFrame([senderId], { type: 'message.refused', id: frame.id, code });
    }
  }

  function markRead(readerId, { conversationId }) {
    const { memberIds, messages } = getConversationView(state, conversationId, readerId);
    const readAt = new Date();
    for (const message of messages.filter(({ recipientId }) => recipientId === readerId)) {
      message.readAt ??= readAt;
    }
    emitFrame(memberIds, {
      type: 'message.read',
      conversationId,
      readerId,
      readAt,
      lastSequenceNumber: state.messages.length,
    });
    emitUnreadCount(readerId, conversationId);
  }

  const frameHandlers = {
    'message.send': sendMessage,
    'message.read': markRead,
    ping: (userId) => emitFrame([userId], { type: 'pong' }),
  };

  return function createSocket(_url, [_protocol, userId]) {
    const socket = {
      userId,
      send(data) {
        const frame = JSON.parse(data);
        setTimeout(() => frameHandlers[frame.type](userId, frame));
      },
      close: () => sockets.delete(socket),
    };
    sockets.add(socket);
    setTimeout(() => socket.onopen?.());
    return socket;
  };
}
