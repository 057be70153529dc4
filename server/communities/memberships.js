import { getStatusAfterJoin } from '@manita/rules/communities.js';
import { AppError } from '@manita/rules/errors.js';
import { recordActivity } from '../activity/activities.js';
import { runTransaction } from '../db/runTransaction.js';
import { lockExistingUser } from '../members/guards.js';
import { releaseCommitments } from '../posts/commitments.js';
import { getCommunity } from './getCommunity.js';
import { listAdminIds, lockCommunity } from './guards.js';
import { publishCommunityChange } from './publishCommunityChange.js';

export function queryMembership({ db }, { communityId, userId }) {
  return db('memberships').where({ communityId, userId });
}

export async function requireOtherAdmin(context, { communityId, userId }) {
  const adminIds = await listAdminIds(context, communityId);
  if (adminIds.every((adminId) => adminId === userId)) throw new AppError('last_admin');
}

/** Ends a pending request. Someone who had been removed stays removed. */
export async function discardRequest(context, membership) {
  const query = queryMembership(context, membership);
  if (membership.wasRemoved) await query.update({ status: 'removed', introduction: '' });
  else await query.delete();
}

export function joinCommunity(rootContext, { actorId, communityId, introduction }) {
  return runTransaction(rootContext, async (context) => {
    await lockExistingUser(context, actorId);
    const community = await lockCommunity(context, communityId);
    const membership = await queryMembership(context, { communityId, userId: actorId }).first();

    const status = getStatusAfterJoin(community, membership);
    if (status !== membership?.status) {
      const wasRemoved = membership?.status === 'removed';
      const joinedAt = context.clock.now();
      await context
        .db('memberships')
        .insert({ communityId, userId: actorId, status, introduction, wasRemoved, joinedAt })
        .onConflict(['communityId', 'userId'])
        .merge();

      const type = status === 'active' ? 'member_joined' : 'join_requested';
      const userIds = await listAdminIds(context, communityId);
      await recordActivity(context, { type, userIds, actorId, communityId });
    }
    return getCommunity(context, { actorId, communityId });
  });
}

/** Leaves the community, or withdraws a pending request. */
export function leaveCommunity(rootContext, { actorId, communityId }) {
  return runTransaction(rootContext, async (context) => {
    await lockCommunity(context, communityId);
    const membership = await queryMembership(context, { communityId, userId: actorId }).first();

    if (membership?.status === 'pending') await discardRequest(context, membership);
    if (membership?.status === 'active') {
      await requireOtherAdmin(context, membership);
      await releaseCommitments(context, { userId: actorId, communityIds: [communityId] });
      await queryMembership(context, membership).delete();
    }
    if (membership) await publishCommunityChange(context, communityId);
    return getCommunity(context, { actorId, communityId });
  });
}
