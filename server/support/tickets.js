import { AppError, createFieldError } from '@manita/rules/errors.js';
import { recordActivity } from '../activity/activities.js';
import { insertIdempotently } from '../db/insertIdempotently.js';
import { fetchNewestFirst } from '../db/pagination.js';
import { runTransaction } from '../db/runTransaction.js';
import { lockExistingUser } from '../members/guards.js';

const MAX_LISTED_TICKET_COUNT = 200;
const TABLES_BY_REPORT_FIELD = { reportedPostId: 'posts', reportedUserId: 'users' };

async function insertTicket({ db, clock }, { actorId, ...ticket }) {
  await lockExistingUser({ db }, actorId);
  for (const [fieldName, tableName] of Object.entries(TABLES_BY_REPORT_FIELD)) {
    const id = ticket[fieldName];
    if (id && !(await db(tableName).where({ id }).first('id'))) {
      throw createFieldError(fieldName, 'invalid');
    }
  }
  const values = { ...ticket, userId: actorId, createdAt: clock.now() };
  const { row } = await insertIdempotently(db, 'supportTickets', values, 'userId');
  return row;
}

export function createTicket(rootContext, input) {
  return runTransaction(rootContext, (context) => insertTicket(context, input));
}

export function listOwnTickets({ db }, { actorId, ...page }) {
  return fetchNewestFirst(db('supportTickets').where({ userId: actorId }), page, [
    'createdAt',
    'id',
  ]);
}

/** Lists the oldest open tickets, for the operator. */
export function listOpenTickets({ db }) {
  return db('supportTickets')
    .join('users', 'users.id', 'userId')
    .where({ status: 'open' })
    .select('supportTickets.*', 'displayName', 'language')
    .orderBy('supportTickets.createdAt')
    .limit(MAX_LISTED_TICKET_COUNT);
}

async function updateTicket({ db }, ticketId, changes) {
  const [ticket] = await db('supportTickets').where({ id: ticketId }).update(changes, '*');
  if (!ticket) throw new AppError('not_found');
  return ticket;
}

export function answerTicket(rootContext, { ticketId, answer }) {
  return runTransaction(rootContext, async (context) => {
    const ticket = await updateTicket(context, ticketId, {
      answer,
      answeredAt: context.clock.now(),
    });
    await recordActivity(context, { type: 'ticket_answered', userIds: [ticket.userId] });
  });
}

export function closeTicket(context, { ticketId }) {
  return updateTicket(context, ticketId, { status: 'closed' });
}
