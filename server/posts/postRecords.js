import { AppError } from '@manita/rules/errors.js';
import { recordActivity } from '../activity/activities.js';
import { findActiveMembership, lockMembershipsForShare } from '../communities/guards.js';
import { publishCommunityChange } from '../communities/publishCommunityChange.js';

/** Locks a post of `kind` (any kind if omitted). Returns it with the actor's roles. */
export async function lockPost(context, { actorId, postId, kind }) {
  const { db } = context;
  await lockMembershipsForShare(context, db('posts').where({ id: postId }).select('communityId'));
  const post = await db('posts').where({ id: postId }).forNoKeyUpdate().first();
  if (!post || (kind && post.kind !== kind)) throw new AppError('not_found');

  const { communityId } = post;
  const membership = await findActiveMembership(context, { communityId, userId: actorId });
  const actor = {
    id: actorId,
    isMember: Boolean(membership),
    isAdmin: membership?.role === 'admin',
  };
  return { post, actor };
}

/** Updates a locked post and returns the new row. Members are notified when the board changes. */
export async function updatePost(context, post, changes) {
  const [updatedPost] = await context.db('posts').where({ id: post.id }).update(changes, '*');
  if (post.isListed || updatedPost.isListed) {
    await publishCommunityChange(context, post.communityId);
  }
  return updatedPost;
}

/** Gives a locked post a final `status`. */
export function closePost(context, post, changes) {
  return updatePost(context, post, { ...changes, isOverdue: false, closedAt: context.clock.now() });
}

export function recordPostActivity(context, post, activity) {
  return recordActivity(context, { ...activity, postId: post.id, communityId: post.communityId });
}
