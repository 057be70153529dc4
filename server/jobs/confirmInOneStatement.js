import { JOB_ACTIONS } from '@manita/rules/jobActions.js';
import { prepareStatement } from '../db/prepareStatement.js';
import { runAfterCommit } from '../db/runTransaction.js';
import { buildPostViewSql, toPostView } from '../posts/postView.js';
import { buildHasOverdueJobSql } from './guards.js';
import { settleOverdueJobs } from './settlement.js';

const confirmJob = prepareStatement(`
  with job as (
    update posts
    set status = 'completed', paid_hours = owed_hours, is_overdue = false, closed_at = :now
    where id = :postId and author_id = :actorId and status = any (:statuses)
    returning *
  ), payment as (
    insert into transactions
      (from_user_id, to_user_id, hours, kind, post_id, community_id, cause_id, created_at)
    select author_id, helper_id, paid_hours, kind, id, community_id, id, closed_at from job
    returning id
  ), activity as (
    insert into activities (user_id, type, actor_id, community_id, post_id, hours, created_at)
    select helper_id, 'job_paid', author_id, community_id, id, paid_hours, closed_at from job
    returning id, user_id
  )
  select post.*, payment.id as transaction_id, activity.id as activity_id,
    ${buildHasOverdueJobSql('activity.user_id')} as is_helper_overdue
  from (${buildPostViewSql('job')}) post, payment, activity`);

/**
 * The hot path of `payJob`: one round trip, with the accounts locked only for the commit.
 * Returns null, having changed nothing, when the rules must decide why it did not apply.
 */
export async function confirmInOneStatement(context, { actorId, postId }) {
  const { db, clock, publishEvent } = context;
  const parameters = { actorId, postId, now: clock.now(), statuses: JOB_ACTIONS.confirm.from };
  const [row] = await confirmJob(db, parameters).catch((error) => {
    if (error.constraint === 'balance_floor') return [];
    throw error;
  });
  if (!row) return null;

  const { activityId, isHelperOverdue, transactionId } = row;
  // The view's own subquery cannot see a row that the same statement inserts.
  const job = Object.assign(toPostView(row), { transactionId });
  publishEvent({ type: 'activity.new', userIds: [job.helperId], id: activityId });
  publishEvent({ type: 'data.changed', userIds: [actorId] });
  if (isHelperOverdue) {
    await runAfterCommit(context, () => settleOverdueJobs(context, job.helperId));
  }
  return job;
}
