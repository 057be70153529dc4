import { getItemParties } from '@manita/rules/items.js';
import { sortBy } from 'es-toolkit';
import { prepareStatement } from '../db/prepareStatement.js';
import { buildPersonSql } from '../members/personSql.js';

const MAX_POST_COUNT = 200;

const selectPendingPosts = prepareStatement(`
  select * from (
    select id, title, kind, status, author_id, helper_id, reserved_for_id, item_mode, is_overdue,
      dispute_answer is not null as is_answered,
      coalesce(owed_hours, est_hours, credits) as hours,
      (select count(*) from job_assignments
        where post_id = posts.id and state = 'applied') as applicant_count,
      ${buildPersonSql('coalesce(nullif(author_id, :actorId), helper_id, reserved_for_id)')} as person
    from posts
    where id = any (array(
      select id from posts where author_id = :actorId and closed_at is null
      union all select id from posts where helper_id = :actorId and closed_at is null
      union all select id from posts where reserved_for_id = :actorId and status = 'reserved'
      union all select id from posts where invited_user_id = :actorId and closed_at is null
        and status = 'open' and not exists (
          select from job_assignments
          where post_id = posts.id and job_assignments.helper_id = :actorId)
      union all select id from posts
        where community_id = any (:adminCommunityIds) and closed_at is null and status = 'disputed'))
    order by created_at
  ) related_posts
  where not (status = 'open' and author_id = :actorId and applicant_count = 0)
  limit ${MAX_POST_COUNT}`);

/** Each type's condition on a pending post, most urgent first. A post takes the first that holds. */
const POST_TASK_CONDITIONS = {
  pay_overdue: (post, userId) => post.isOverdue && post.authorId === userId,
  confirm_hours: (post, userId) => post.status === 'done_pending' && post.authorId === userId,
  answer_dispute: (post, userId) =>
    post.status === 'disputed' && post.helperId === userId && !post.isAnswered,
  rule_dispute: (post, userId) =>
    post.status === 'disputed' && post.authorId !== userId && post.helperId !== userId,
  choose_helper: (post, userId) => post.status === 'open' && post.authorId === userId,
  answer_invitation: (post) => post.status === 'open',
  finish_job: (post, userId) => post.status === 'assigned' && post.helperId === userId,
  receive_item: (post, userId) =>
    post.status === 'reserved' && getItemParties(post).receiverId === userId,
};
const POST_TASK_TYPES = Object.keys(POST_TASK_CONDITIONS);

function toPostTask(post, userId) {
  const { id, title, kind, status, person, hours, applicantCount: count } = post;
  const type = POST_TASK_TYPES.find((taskType) => POST_TASK_CONDITIONS[taskType](post, userId));
  return { id, type, post: { id, title, kind, status }, person, hours, count };
}

/** Lists the actions that are pending on the caller, shown as "Needs you". */
export async function listTasks({ db }, { actorId, communities }) {
  const adminCommunities = communities.filter(({ membership }) => membership.role === 'admin');
  const adminCommunityIds = adminCommunities.map((community) => community.id);
  const posts = await selectPendingPosts(db, { actorId, adminCommunityIds });

  const postTasks = posts.map((post) => toPostTask(post, actorId)).filter((task) => task.type);
  const requestTasks = adminCommunities
    .filter((community) => community.pendingCount > 0)
    .map(({ id, name, pendingCount: count }) => ({
      id,
      type: 'review_requests',
      community: { id, name },
      count,
    }));
  return [...sortBy(postTasks, [(task) => POST_TASK_TYPES.indexOf(task.type)]), ...requestTasks];
}
