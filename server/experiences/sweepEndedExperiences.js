import { runTransaction } from '../db/runTransaction.js';
import { lockAccounts, releaseHolds } from '../ledger/payments.js';
import { closePost, recordPostActivity } from '../posts/postRecords.js';
import { listBookingPayments } from './cancellations.js';

const MAX_EXPERIENCES_PER_SWEEP = 5000;

/** Marks a locked experience as past, and makes its host's held hours spendable. */
export async function closeEndedExperience(context, experience) {
  const userIds = [experience.authorId];
  const payments = await listBookingPayments(context, { postId: experience.id });
  // A correction locks the account before the hold, so this must too.
  await lockAccounts(context, userIds);
  await releaseHolds(context, {
    userId: experience.authorId,
    paymentIds: payments.map((payment) => payment.id),
  });
  await closePost(context, experience, { status: 'past' });
  if (experience.bookedCount > 0) {
    await recordPostActivity(context, experience, { type: 'experience_ended', userIds });
  }
}

/** Returns false when no ended experience is left. */
async function closeNextEndedExperience(context) {
  const experience = await context
    .db('posts')
    .whereNull('closedAt')
    .where('endsAt', '<=', context.clock.now())
    .orderBy('endsAt')
    .forNoKeyUpdate()
    .skipLocked()
    .first();
  if (!experience) return false;

  await closeEndedExperience(context, experience);
  return true;
}

export async function sweepEndedExperiences(context) {
  for (let count = 0; count < MAX_EXPERIENCES_PER_SWEEP; count += 1) {
    if (!(await runTransaction(context, closeNextEndedExperience))) return;
  }
}
