import { AppError, createFieldError } from '@manita/rules/errors.js';
import { recordActivity } from '../activity/activities.js';
import { lockMembershipsForShare, requireAdmin } from '../communities/guards.js';
import { runTransaction } from '../db/runTransaction.js';
import { getUnreversedHours, lockAccounts, recordReversal } from './payments.js';
import { getReceipt } from './receipts.js';

async function isRepeatedCorrection({ db }, { id, transactionId, actorId }) {
  const existing = await db('transactions').where({ id }).first();
  if (!existing) return false;
  if (existing.reversesId === transactionId && existing.correctedBy === actorId) return true;
  throw new AppError('id_conflict');
}

/** Reverses all or part of a payment, as an admin of its community. Returns the reversal. */
export async function correctPayment(rootContext, { actorId, transactionId, id, hours, reason }) {
  await runTransaction(rootContext, async (context) => {
    const payment = await context.db('transactions').where({ id: transactionId }).first();
    if (!payment) throw new AppError('not_found');

    const { communityId, postId, fromUserId, toUserId } = payment;
    await lockMembershipsForShare(context, communityId);
    await requireAdmin(context, { communityId, userId: actorId });
    if (payment.reversesId) throw new AppError('wrong_state');
    if (fromUserId === actorId) throw new AppError('other_admin_required');

    const userIds = [fromUserId, toUserId];
    await lockAccounts(context, userIds);
    if (await isRepeatedCorrection(context, { id, transactionId, actorId })) return;

    const max = await getUnreversedHours(context, payment);
    if (hours > max) throw createFieldError('hours', 'above_payment', { max });

    await recordReversal(context, { payment, hours, id, reason, correctedBy: actorId });
    const type = 'payment_corrected';
    await recordActivity(context, { type, userIds, actorId, communityId, postId, hours });
  });
  return getReceipt(rootContext, { actorId, transactionId: id });
}
