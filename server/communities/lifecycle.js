import { AppError } from '@manita/rules/errors.js';
import { UNSETTLED_JOB_STATUSES } from '@manita/rules/jobs.js';
import { recordActivity } from '../activity/activities.js';
import { insertIdempotently } from '../db/insertIdempotently.js';
import { runTransaction } from '../db/runTransaction.js';
import { lockExistingUser } from '../members/guards.js';
import { findNearestPlaces } from '../places/nearestPlaces.js';
import { releaseCommitments } from '../posts/commitments.js';
import { getCommunity } from './getCommunity.js';
import { lockCommunity, requireActiveMember, requireAdmin } from './guards.js';
import { publishCommunityChange } from './publishCommunityChange.js';

async function findTownName({ db }, { centerLat, centerLng }) {
  const [place] = await findNearestPlaces(db, { lat: centerLat, lng: centerLng, limit: 1 });
  return place?.name ?? null;
}

export function createCommunity(rootContext, { actorId, ...fields }) {
  return runTransaction(rootContext, async (context) => {
    const { db, clock } = context;
    await lockExistingUser(context, actorId);

    const town = await findTownName(context, fields);
    const values = { ...fields, town, createdBy: actorId, createdAt: clock.now() };
    const { row, isNew } = await insertIdempotently(db, 'communities', values, 'createdBy');
    if (isNew) {
      await db('memberships').insert({
        communityId: row.id,
        userId: actorId,
        role: 'admin',
        status: 'active',
        joinedAt: row.createdAt,
      });
    }
    return getCommunity(context, { actorId, communityId: row.id });
  });
}

async function admitPendingMembers(context, { actorId, communityId }) {
  const memberships = await context
    .db('memberships')
    .where({ communityId, status: 'pending', wasRemoved: false })
    .update({ status: 'active', joinedAt: context.clock.now() }, ['userId']);
  const userIds = memberships.map((membership) => membership.userId);
  await recordActivity(context, { type: 'join_approved', userIds, actorId, communityId });
}

export function updateCommunity(rootContext, { actorId, communityId, ...changes }) {
  return runTransaction(rootContext, async (context) => {
    const community = await lockCommunity(context, communityId);
    await requireAdmin(context, { communityId, userId: actorId });

    const town = await findTownName(context, { ...community, ...changes });
    await context
      .db('communities')
      .where({ id: communityId })
      .update({ ...changes, town });
    if (changes.joinMode === 'open') await admitPendingMembers(context, { actorId, communityId });
    await publishCommunityChange(context, communityId);
    return getCommunity(context, { actorId, communityId });
  });
}

/** Closes a locked community, and notifies users with a pending request. */
export async function markCommunityClosed(context, communityId) {
  const { db, clock } = context;
  const userIds = await db('memberships')
    .where({ communityId, status: 'pending' })
    .pluck('user_id');
  await recordActivity(context, { type: 'community_closed', userIds, communityId });
  await db('memberships').where({ communityId }).delete();
  await db('communities').where({ id: communityId }).update({ closedAt: clock.now() });
}

export function closeCommunity(rootContext, { actorId, communityId }) {
  return runTransaction(rootContext, async (context) => {
    const community = await lockCommunity(context, communityId);
    await requireAdmin(context, { communityId, userId: actorId });
    if (community.memberCount > 1) throw new AppError('community_not_empty');

    const unsettledJob = await context
      .db('posts')
      .where({ communityId, closedAt: null })
      .whereIn('status', UNSETTLED_JOB_STATUSES)
      .first('id');
    if (unsettledJob) throw new AppError('payments_pending');

    await releaseCommitments(context, { userId: actorId, communityIds: [communityId] });
    await markCommunityClosed(context, communityId);
  });
}

/** Records that the invitation was shared, for the founder's checklist. */
export async function recordInvitation(context, { actorId, communityId }) {
  await requireActiveMember(context, { communityId, userId: actorId });
  await context
    .db('communities')
    .where({ id: communityId, hasInvited: false })
    .update({ hasInvited: true });
}
