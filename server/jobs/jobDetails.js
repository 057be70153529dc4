import { getSpendableHours } from '@manita/rules/hours.js';
import { ACTIVE_APPLICATION_STATES } from '@manita/rules/jobActions.js';
import { mayPayLate } from '@manita/rules/jobs.js';
import { listAdminIds } from '../communities/guards.js';
import { prepareStatement } from '../db/prepareStatement.js';
import { buildCompletedJobCountSql } from '../members/personSql.js';
import { getAccountWithCommitments } from './committedHours.js';

const MAX_APPLICANT_COUNT = 200;

const selectApplicants = prepareStatement(`
  select helper_id, state, note, applied_at, display_name, photo_url, skills, joined_at,
    ${buildCompletedJobCountSql('users.id')} as completed_jobs_count
  from job_assignments
  join users on users.id = helper_id
  join memberships on user_id = helper_id and community_id = :communityId
  where post_id = :postId and state = any (:states)
  order by applied_at, helper_id
  limit ${MAX_APPLICANT_COUNT}`);

/** `budget` is private to the author. An applicant receives only `mayPayLate`. */
async function loadAffordability(context, job, isAuthor) {
  const account = await getAccountWithCommitments(context, {
    userId: job.authorId,
    excludedPostId: job.id,
  });
  const { balance, promised } = account;
  const budget = { balance, promised, spendable: getSpendableHours(account) };
  return { mayPayLate: mayPayLate(budget, job.estHours), budget: isAuthor ? budget : undefined };
}

/** Loads the fields that a job's view has only in some statuses and for some viewers. */
export async function loadJobDetails(context, job, actorId) {
  const { id: postId, communityId, status, viewer } = job;
  const isAuthor = job.authorId === actorId;
  const isBeforeWork = status === 'open' || status === 'assigned';
  const isCandidate = viewer.applicationState === 'applied' || viewer.applicationState === 'chosen';
  const details = {};

  if (isBeforeWork && (isAuthor || viewer.isAdmin)) {
    const states = ACTIVE_APPLICATION_STATES;
    details.applicants = await selectApplicants(context.db, { postId, communityId, states });
  }
  if (isBeforeWork ? isAuthor || isCandidate : isAuthor && !job.closedAt) {
    Object.assign(details, await loadAffordability(context, job, isAuthor));
  }
  if (status === 'disputed' && viewer.isParty) {
    const adminIds = await listAdminIds(context, communityId);
    details.hasNeutralAdmin = adminIds.some((id) => id !== job.authorId && id !== job.helperId);
  }
  return details;
}
