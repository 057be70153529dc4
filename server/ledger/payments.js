import { AppError } from '@manita/rules/errors.js';
import { requireSpendableHours } from '@manita/rules/hours.js';
import { keyBy, sumBy } from 'es-toolkit';

/**
 * Locks accounts and returns them by user id. A transaction that writes several payments must first
 * lock all their accounts in one call. The lock order is user, communities, posts, then accounts.
 */
export async function lockAccounts({ db }, userIds) {
  const accounts = await db('accounts')
    .whereIn('userId', userIds)
    .orderBy('userId')
    .forNoKeyUpdate();
  return keyBy(accounts, (account) => account.userId);
}

async function insertTransaction(context, values) {
  const { db, clock } = context;
  const [transaction] = await db('transactions').insert({ ...values, createdAt: clock.now() }, '*');
  context.publishEvent({ type: 'data.changed', userIds: [values.fromUserId, values.toUserId] });
  context.afterCommit((rootContext) => context.settleOverdueJobs(rootContext, values.toUserId));
  return transaction;
}

/**
 * Writes the payment for `post`, inside `runTransaction`. `causeId` is unique in the ledger.
 * Returns null when `hours` is 0. The error's `missingHours` is for the payer only.
 */
export async function recordPayment(
  context,
  { post, fromUserId, toUserId, hours, causeId = post.id, isHeld },
) {
  if (hours === 0) return null;

  const accounts = await lockAccounts(context, [fromUserId, toUserId]);
  requireSpendableHours(accounts[fromUserId], hours);

  const { id: postId, communityId, kind } = post;
  const payment = { fromUserId, toUserId, hours, causeId, isHeld };
  return insertTransaction(context, { ...payment, postId, communityId, kind });
}

/** Returns the hours of `payment` that no refund or correction has reversed yet. */
export async function getUnreversedHours({ db }, payment) {
  const { sum } = await db('transactions').where({ reversesId: payment.id }).sum('hours').first();
  return payment.hours - (sum ?? 0);
}

/** Writes a refund or correction of `payment`, inside `runTransaction`. */
export async function recordReversal(context, { payment, hours, id, reason, correctedBy }) {
  const { postId, communityId, kind } = payment;
  try {
    return await insertTransaction(context, {
      id,
      fromUserId: payment.toUserId,
      toUserId: payment.fromUserId,
      reversesId: payment.id,
      hours,
      reason,
      correctedBy,
      postId,
      communityId,
      kind,
    });
  } catch (error) {
    throw error.constraint === 'balance_floor' ? new AppError('not_enough_credits') : error;
  }
}

/** Makes the held hours of `paymentIds`, all paid to `userId`, spendable. */
export async function releaseHolds(context, { userId, paymentIds }) {
  const holds = await context.db('holds').whereIn('transactionId', paymentIds).delete('hours');
  const releasedHours = sumBy(holds, (hold) => hold.hours);
  if (releasedHours === 0) return;

  await context.db('accounts').where({ userId }).decrement('held', releasedHours);
  context.afterCommit((rootContext) => context.settleOverdueJobs(rootContext, userId));
}
