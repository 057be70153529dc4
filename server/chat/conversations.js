import { AppError, createFieldError } from '@manita/rules/errors.js';
import { buildPage, MIN_ID } from '../db/pagination.js';
import { prepareStatement } from '../db/prepareStatement.js';
import { buildPersonSql } from '../members/personSql.js';
import { buildChatRefusalSql } from './chatRefusalSql.js';

const OWN_CONVERSATIONS_SQL = `(
  select id, last_message_at, array[first_user_id, second_user_id] as member_ids,
    case first_user_id when :actorId then second_user_id else first_user_id end as counterpart_id
  from conversations where first_user_id = :actorId or second_user_id = :actorId
)`;

const CONVERSATION_SQL = `
  id, member_ids, last_message_at, ${buildPersonSql('counterpart_id')} as counterpart,
  (select count(*) from messages
    where recipient_id = :actorId and conversation_id = conversations.id and read_at is null
  ) as unread_count`;

const selectConversation = prepareStatement(`
  select ${CONVERSATION_SQL}, ${buildChatRefusalSql('counterpart_id')} as refusal_code
  from ${OWN_CONVERSATIONS_SQL} conversations where id = :conversationId`);

const selectConversations = prepareStatement(`
  select ${CONVERSATION_SQL},
    (select json_build_object('senderId', sender_id, 'body', left(body, 120)) from messages
      where conversation_id = conversations.id
      order by sequence_number desc limit 1) as last_message
  from ${OWN_CONVERSATIONS_SQL} conversations
  where (last_message_at, id) < (:beforeTime, :beforeId)
  order by last_message_at desc, id desc
  limit :limit`);

const selectRefusal = prepareStatement(`
  select ${buildChatRefusalSql('users.id')} as refusal_code from users where id = :userId`);

/** Returns one of the caller's conversations. It is read-only while `refusalCode` is set. */
export async function getConversation({ db }, { actorId, conversationId }) {
  const [conversation] = await selectConversation(db, { actorId, conversationId });
  if (!conversation) throw new AppError('not_found');
  return conversation;
}

/** Lists the conversations that have a message, most recent first. */
export async function listConversations({ db }, { actorId, cursor, limit }) {
  const [beforeTime, beforeId] = cursor ?? ['infinity', MIN_ID];
  const rows = await selectConversations(db, { actorId, beforeTime, beforeId, limit: limit + 1 });
  return buildPage(rows, limit, (conversation) => [conversation.lastMessageAt, conversation.id]);
}

export async function openConversation(context, { actorId, userId }) {
  const { db } = context;
  if (userId === actorId) throw createFieldError('userId', 'invalid');
  const [user] = await selectRefusal(db, { actorId, userId });
  if (!user) throw new AppError('not_found');
  if (user.refusalCode) throw new AppError(user.refusalCode);

  const [firstUserId, secondUserId] = [actorId, userId].sort();
  await db('conversations').insert({ firstUserId, secondUserId }).onConflict().ignore();
  const { id } = await db('conversations').where({ firstUserId, secondUserId }).first('id');
  return getConversation(context, { actorId, conversationId: id });
}
