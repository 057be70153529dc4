import { AppError } from '@manita/rules/errors.js';
import { maxBy } from 'es-toolkit';
import { buildPage } from '../db/pagination.js';
import { prepareStatement } from '../db/prepareStatement.js';
import { buildPersonSql } from '../members/personSql.js';
import { getConversation } from './conversations.js';

const MESSAGE_SQL = 'id, conversation_id, sender_id, body, sent_at, read_at, sequence_number';

// The conversation's row lock makes sequence numbers follow commit order. The sender's keeps a
// message from being stored after account deletion has erased the others.
const insertMessage = prepareStatement(`
  with conversation as (
    update conversations set last_message_at = :now
    where id = :conversationId and not exists (select from messages where id = :id)
      and exists (select from users where id = :actorId and deleted_at is null for share)
    returning id
  )
  insert into messages (id, conversation_id, sender_id, recipient_id, body, sent_at)
  select :id, id, :actorId, :recipientId, :body, :now from conversation
  on conflict (id) do nothing
  returning id`);

const selectMessage = prepareStatement(`
  select ${MESSAGE_SQL}, ${buildPersonSql('sender_id')} as sender from messages where id = :id`);

const selectMessages = prepareStatement(`
  select ${MESSAGE_SQL} from messages
  where conversation_id = :conversationId and sequence_number < :beforeSequenceNumber
  order by sequence_number desc
  limit :limit`);

const selectUnreadCounts = prepareStatement(`
  select count(*), count(*) filter (where conversation_id = :conversationId) as unread_count
  from messages where recipient_id = :userId and read_at is null`);

/** Stores and publishes a message. For a repeated id, returns the frame that acknowledges it. */
export async function sendMessage(context, { actorId, id, conversationId, body }) {
  const { db, clock, publishEvent } = context;
  const { counterpart, memberIds, refusalCode } = await getConversation(context, {
    actorId,
    conversationId,
  });

  if (!refusalCode) {
    const message = { id, conversationId, actorId, recipientId: counterpart.id, body };
    const [insertedMessage] = await insertMessage(db, { ...message, now: clock.now() });
    if (insertedMessage) {
      publishEvent({ type: 'message.new', userIds: memberIds, id });
      return null;
    }
  }

  const [storedMessage] = await selectMessage(db, { id });
  if (storedMessage?.senderId === actorId && storedMessage.conversationId === conversationId) {
    return { type: 'message.new', ...storedMessage };
  }
  throw new AppError(storedMessage ? 'id_conflict' : (refusalCode ?? 'chat_not_allowed'));
}

export async function markConversationRead(context, { actorId, conversationId }) {
  const { memberIds } = await getConversation(context, { actorId, conversationId });
  const readAt = context.clock.now();
  const messages = await context
    .db('messages')
    .where({ recipientId: actorId, conversationId, readAt: null })
    .update({ readAt }, ['sequenceNumber']);
  if (messages.length === 0) return;

  context.publishEvent({
    type: 'message.read',
    userIds: memberIds,
    conversationId,
    readerId: actorId,
    readAt,
    lastSequenceNumber: maxBy(messages, (message) => message.sequenceNumber).sequenceNumber,
  });
}

/** Lists a conversation's messages, newest first. */
export async function listMessages(context, { actorId, conversationId, cursor, limit }) {
  await getConversation(context, { actorId, conversationId });
  const [beforeSequenceNumber] = cursor ?? [Number.MAX_SAFE_INTEGER];
  const rows = await selectMessages(context.db, {
    conversationId,
    beforeSequenceNumber,
    limit: limit + 1,
  });
  return buildPage(rows, limit, (message) => [message.sequenceNumber]);
}

async function loadUnreadFrame({ db }, { conversationId, userId }) {
  const [counts] = await selectUnreadCounts(db, { conversationId, userId });
  return { type: 'unread.count', conversationId, ...counts };
}

export async function loadNewMessageFrames(context, { id }, userId) {
  const [message] = await selectMessage(context.db, { id });
  const frame = { type: 'message.new', ...message };
  if (message.senderId === userId) return [frame];
  return [
    frame,
    await loadUnreadFrame(context, { conversationId: message.conversationId, userId }),
  ];
}

export async function loadReadFrames(context, event, userId) {
  if (event.readerId !== userId) return [event];
  return [event, await loadUnreadFrame(context, { conversationId: event.conversationId, userId })];
}
