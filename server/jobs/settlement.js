import { BALANCE_FLOOR } from '@manita/rules/hours.js';
import { sortBy } from 'es-toolkit';
import { runTransaction } from '../db/runTransaction.js';
import { lockAccounts } from '../ledger/payments.js';
import { payOrMarkOverdue } from './completion.js';
import { hasOverdueJob } from './guards.js';

const MAX_JOBS_PER_SWEEP = 5000;

function queryDueJobs({ db, clock }) {
  return db('posts')
    .where({ status: 'done_pending', closedAt: null })
    .where('autoConfirmAt', '<=', clock.now());
}

/** Pays each due job that `authorId` can afford, in `doneAt` order. The rest become overdue. */
function settleDueJobs(rootContext, authorId) {
  return runTransaction(rootContext, async (context) => {
    const jobs = await queryDueJobs(context).where({ authorId }).orderBy('id').forNoKeyUpdate();
    await lockAccounts(context, [authorId, ...jobs.map((job) => job.helperId)]);
    for (const job of sortBy(jobs, ['doneAt'])) await payOrMarkOverdue(context, job);
  });
}

/** Runs after each commit that may let `userId` afford an overdue job. */
export async function settleOverdueJobs(context, userId) {
  if (await hasOverdueJob(context, userId)) await settleDueJobs(context, userId);
}

/** Auto-confirms due jobs, and pays overdue ones that a crash left unsettled. */
export async function sweepDueJobs(context) {
  const authorIds = await queryDueJobs(context)
    .join('accounts', 'userId', 'authorId')
    .whereRaw('(not is_overdue or balance - held - owed_hours >= ?)', [BALANCE_FLOOR])
    .orderBy('autoConfirmAt')
    .limit(MAX_JOBS_PER_SWEEP)
    .forNoKeyUpdate('posts')
    .skipLocked()
    .pluck('author_id');

  for (const authorId of new Set(authorIds)) {
    // One author's failure must not block the others.
    await settleDueJobs(context, authorId).catch((error) => {
      context.logger.error({ err: error, authorId }, 'job settlement failed');
    });
  }
}
