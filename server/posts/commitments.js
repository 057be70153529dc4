import { lockAccounts } from '../ledger/payments.js';
import { cancelIfPossible, POST_KIND_HOOKS } from './postKindHooks.js';

const INVOLVED_POST_IDS_SQL = `
  select id from posts where author_id = :userId and closed_at is null
  union select id from posts where invited_user_id = :userId and closed_at is null
  union select id from posts where reserved_for_id = :userId and status = 'reserved'
  union select post_id from job_assignments where helper_id = :userId
  union select post_id from bookings where user_id = :userId and status <> 'cancelled'`;

/** Queries the unclosed posts that a user wrote or takes part in. */
export function queryCommitments({ db }, userId) {
  return db('posts').whereNull('closedAt').whereRaw(`id in (${INVOLVED_POST_IDS_SQL})`, { userId });
}

/**
 * Undoes what a departing member has started in the locked `communityIds`. Returns their unclosed
 * posts there, which stay locked together with every account that those posts can pay or refund.
 */
export async function releaseCommitments(context, { userId, communityIds }) {
  const posts = await queryCommitments(context, userId)
    .whereIn('communityId', communityIds)
    .orderBy('id')
    .forNoKeyUpdate();

  const ownPostIds = posts.filter((post) => post.authorId === userId).map((post) => post.id);
  const guestIds = await context.db('bookings').whereIn('postId', ownPostIds).pluck('user_id');
  const partyIds = posts.flatMap((post) => [post.authorId, post.helperId]).filter(Boolean);
  await lockAccounts(context, [...new Set([userId, ...partyIds, ...guestIds])]);

  for (const post of posts) {
    if (post.authorId === userId) await cancelIfPossible(context, post);
    else await POST_KIND_HOOKS[post.kind].releaseParticipant(context, post, userId);
  }
  return posts;
}
