import { getSpendableHours } from '@manita/rules/hours.js';
import { AUTO_CONFIRM_DELAY_MS } from '@manita/rules/jobs.js';
import { lockAccounts, recordPayment } from '../ledger/payments.js';
import { closePost, recordPostActivity, updatePost } from '../posts/postRecords.js';

async function getAuthorSpendableHours(context, { authorId, helperId }) {
  const accounts = await lockAccounts(context, [authorId, helperId]);
  return getSpendableHours(accounts[authorId]);
}

async function completeJob(context, job, hours) {
  const { authorId, helperId } = job;
  await recordPayment(context, { post: job, fromUserId: authorId, toUserId: helperId, hours });
  await closePost(context, job, {
    status: hours > 0 ? 'completed' : 'cancelled',
    paidHours: hours,
  });

  const type = hours === job.owedHours ? 'job_paid' : 'job_paid_short';
  await recordPostActivity(context, job, { type, userIds: [helperId], actorId: authorId, hours });
}

async function completeAutomatically(context, job, hours) {
  await completeJob(context, job, hours);
  await recordPostActivity(context, job, { type: 'job_auto_paid', userIds: [job.authorId], hours });
}

/** Marks an assigned job done, or lowers the hours already claimed. */
export async function claimHours(context, job, { actorId, actualHours }) {
  const activity = { userIds: [job.authorId], actorId, hours: actualHours };
  if (job.status === 'assigned') {
    const doneAt = context.clock.now();
    const autoConfirmAt = new Date(doneAt.getTime() + AUTO_CONFIRM_DELAY_MS);
    await updatePost(context, job, { status: 'done_pending', actualHours, doneAt, autoConfirmAt });
    await recordPostActivity(context, job, { ...activity, type: 'job_done' });
    return;
  }

  await updatePost(context, job, { actualHours });
  await recordPostActivity(context, job, { ...activity, type: 'job_hours_lowered' });
  // The author may be able to afford an overdue job at the lower figure.
  context.afterCommit((rootContext) => context.settleOverdueJobs(rootContext, job.authorId));
}

/** Pays the hours owed, or throws `not_enough_credits`. */
export function payJob(context, job) {
  return completeJob(context, job, job.owedHours);
}

/** Pays a job that is due, or marks it overdue when the author cannot afford it. */
export async function payOrMarkOverdue(context, job) {
  const { authorId, helperId, owedHours: hours } = job;
  if ((await getAuthorSpendableHours(context, job)) >= hours) {
    await completeAutomatically(context, job, hours);
  } else if (!job.isOverdue) {
    await updatePost(context, job, { isOverdue: true });
    await recordPostActivity(context, job, {
      type: 'job_overdue',
      userIds: [authorId, helperId],
      hours,
    });
  }
}

/** Closes a job with as much of the hours owed as the balance floor allows. */
export async function payDownToFloor(context, job) {
  const spendableHours = await getAuthorSpendableHours(context, job);
  await completeAutomatically(context, job, Math.min(job.owedHours, spendableHours));
}
