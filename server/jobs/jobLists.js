import { requireAdmin } from '../communities/guards.js';
import { fetchNewestFirst } from '../db/pagination.js';
import { buildPersonSql } from '../members/personSql.js';
import { POST_SUMMARY_SQL } from '../posts/postSql.js';

const PROGRESS_SQL = `helper_id, ${buildPersonSql('helper_id')} as helper,
  owed_hours, paid_hours, dispute_hours, is_overdue`;

const HELPING_JOB_IDS_SQL = {
  current: `
    select id from posts where helper_id = :actorId and closed_at is null
    union select post_id from job_assignments where helper_id = :actorId and state = 'applied'`,
  past: `select post_id from job_assignments where helper_id = :actorId and state = 'chosen'`,
};

/** The caller must be a party to the selected jobs, or an admin of their community. */
function fetchJobPage({ db }, page, filter) {
  const query = db('posts')
    .where({ kind: 'job' })
    .modify(filter)
    .select(db.raw(`${POST_SUMMARY_SQL}, ${PROGRESS_SQL}`));
  return fetchNewestFirst(query, page, ['posts.createdAt', 'posts.id']);
}

export function listOwnJobs(context, { actorId, role, period, ...page }) {
  return fetchJobPage(context, page, (query) => {
    if (role === 'asking') query.where({ authorId: actorId });
    else query.whereRaw(`id in (${HELPING_JOB_IDS_SQL[period]})`, { actorId });

    if (period === 'current') query.whereNull('closedAt');
    else query.whereNotNull('closedAt');
  });
}

export async function listDisputes(context, { actorId, communityId, ...page }) {
  await requireAdmin(context, { communityId, userId: actorId });
  return fetchJobPage(context, page, (query) => {
    query.where({ communityId, status: 'disputed', closedAt: null });
  });
}

export async function listUnansweredJobs(context, { actorId, communityId, ...page }) {
  await requireAdmin(context, { communityId, userId: actorId });
  return fetchJobPage(context, page, (query) => {
    query.where({ communityId }).whereRaw(`is_listed and not exists (
      select from job_assignments where post_id = posts.id and state = 'applied')`);
  });
}
