import { AppError } from '@manita/rules/errors.js';
import { parseInput, userReferenceSchema } from '@manita/rules/validation.js';
import { toPage } from './fakeState.js';

export function listUnreadMessages(state, userId) {
  return state.messages.filter(({ recipientId, readAt }) => recipientId === userId && !readAt);
}

export function getConversationView(state, conversationId, userId) {
  const conversation = state.find('conversations', conversationId);
  if (!conversation.memberIds.includes(userId)) throw new AppError('not_found');

  const isInConversation = (message) => message.conversationId === conversationId;
  const messages = state.messages.filter(isInConversation).reverse();
  return {
    ...conversation,
    messages,
    counterpart: state.getPerson(conversation.memberIds.find((id) => id !== userId)),
    unreadCount: listUnreadMessages(state, userId).filter(isInConversation).length,
    lastMessage: messages[0],
    lastMessageAt: messages[0]?.sentAt,
  };
}

function openConversation(state, { user, body }) {
  const memberIds = [user.id, parseInput(userReferenceSchema, body).userId].sort();
  const areFriends = state.friendships.some(
    ({ id, status }) => id === memberIds.join() && status === 'accepted',
  );
  const shareCommunity = state.communities.some(({ id }) =>
    memberIds.every((userId) => state.getActor(id, userId).isMember),
  );
  if (!areFriends && !shareCommunity) throw new AppError('chat_not_allowed');

  const { id } =
    state.conversations.find((other) => other.memberIds.join() === memberIds.join()) ??
    state.insert('conversations', { memberIds });
  return getConversationView(state, id, user.id);
}

function listConversations(state, { user }) {
  const conversations = state.conversations.filter(({ memberIds }) => memberIds.includes(user.id));
  return toPage(
    conversations
      .map(({ id }) => getConversationView(state, id, user.id))
      .filter(({ lastMessage }) => lastMessage),
  );
}

export const CHAT_ROUTES = {
  'get /conversations': listConversations,
  'post /conversations': openConversation,
  'get /conversations/:id': (state, { user, id }) => getConversationView(state, id, user.id),
  'get /conversations/:id/messages': (state, { user, id }) =>
    toPage(getConversationView(state, id, user.id).messages),
};
