import { fetchNewestFirst } from '../db/pagination.js';
import { runTransaction } from '../db/runTransaction.js';
import { lockUserPair } from '../members/guards.js';
import { queryFriendship } from './friendships.js';

/** Ends applications and invitations between two users. Assigned jobs keep their helper. */
async function endApplicationsBetween({ db }, userIds) {
  const postIds = await db('posts')
    .whereIn('authorId', userIds)
    .where({ kind: 'job', closedAt: null })
    .orderBy('id')
    .forNoKeyUpdate()
    .pluck('id');
  await db('jobAssignments')
    .whereIn('postId', postIds)
    .whereIn('helperId', userIds)
    .whereIn('state', ['applied', 'declined'])
    .update({ state: 'withdrawn' });
  await db('posts')
    .whereIn('id', postIds)
    .whereIn('invitedUserId', userIds)
    .update({ invitedUserId: null });
}

export function blockMember(rootContext, { actorId, userId }) {
  return runTransaction(rootContext, async (context) => {
    await lockUserPair(context, { actorId, userId });
    await context
      .db('blocks')
      .insert({ blockerId: actorId, blockedId: userId, createdAt: context.clock.now() })
      .onConflict()
      .ignore();
    await endApplicationsBetween(context, [actorId, userId]);
    await queryFriendship(context, actorId, userId).delete();
  });
}

export async function unblockMember({ db }, { actorId, userId }) {
  await db('blocks').where({ blockerId: actorId, blockedId: userId }).delete();
}

export function listBlockedMembers({ db }, { actorId, ...page }) {
  const query = db('blocks')
    .join('users', 'users.id', 'blockedId')
    .where({ blockerId: actorId })
    .select('users.id', 'displayName', 'photoUrl', 'blocks.createdAt');
  return fetchNewestFirst(query, page, ['blocks.createdAt', 'users.id']);
}
