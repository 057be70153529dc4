import { AppError } from '@manita/rules/errors.js';
import { sumBy } from 'es-toolkit';
import { findActiveMembership, requireAdmin } from '../communities/guards.js';
import { fetchNewestFirst } from '../db/pagination.js';
import { buildPersonSql } from '../members/personSql.js';
import { buildPostReferenceSql } from '../posts/postSql.js';

const TRANSACTION_SQL = `
  id, from_user_id, to_user_id, hours, kind, type, post_id, community_id, reverses_id, reason,
  created_at,
  ${buildPersonSql('from_user_id')} as payer,
  ${buildPersonSql('to_user_id')} as recipient,
  ${buildPersonSql('corrected_by')} as corrected_by,
  ${buildPostReferenceSql('post_id')} as post`;

function queryTransactions({ db }) {
  return db('transactions').select(db.raw(TRANSACTION_SQL));
}

/** Returns a transaction with its reversals, to its two parties and its community's admins. */
export async function getReceipt(context, { actorId, transactionId }) {
  const transaction = await queryTransactions(context).where({ id: transactionId }).first();
  if (!transaction) throw new AppError('not_found');

  const { communityId, fromUserId, toUserId } = transaction;
  const membership = await findActiveMembership(context, { communityId, userId: actorId });
  const isAdmin = membership?.role === 'admin';
  if (!isAdmin && actorId !== fromUserId && actorId !== toUserId) throw new AppError('not_found');

  const reversals = await queryTransactions(context)
    .where({ reversesId: transactionId })
    .orderBy('createdAt');
  const netHours = transaction.hours - sumBy(reversals, (reversal) => reversal.hours);
  return { ...transaction, reversals, netHours, viewer: { isAdmin } };
}

export async function listCommunityPayments(context, { actorId, communityId, ...page }) {
  await requireAdmin(context, { communityId, userId: actorId });
  const query = queryTransactions(context).where({ communityId });
  return fetchNewestFirst(query, page, ['createdAt', 'id']);
}
