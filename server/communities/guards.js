import { canReadCommunity } from '@manita/rules/communities.js';
import { AppError, createFieldError } from '@manita/rules/errors.js';
import { requireNotBlocked } from '../members/guards.js';

/**
 * Holds a shared lock on the community until the transaction ends. Membership changes lock the same
 * row FOR UPDATE, so a member cannot depart between a membership check and the write it allows.
 */
export async function lockMembershipsForShare({ db }, communityId) {
  await db('communities').where({ id: communityId }).forKeyShare().first('id');
}

export function findActiveMembership({ db }, { communityId, userId }) {
  return db('memberships').where({ communityId, userId, status: 'active' }).first();
}

export async function requireActiveMember(context, { communityId, userId }) {
  const membership = await findActiveMembership(context, { communityId, userId });
  if (!membership) throw new AppError('membership_required');
  return membership;
}

export async function requireAdmin(context, { communityId, userId }) {
  const membership = await findActiveMembership(context, { communityId, userId });
  if (membership?.role !== 'admin') throw new AppError('admin_required');
  return membership;
}

/** Checks the member whom the actor names in `fieldName`, to invite them or reserve for them. */
export async function requireOtherMember(context, { actorId, communityId, userId, fieldName }) {
  if (userId === actorId) throw new AppError('own_post');
  const membership = await findActiveMembership(context, { communityId, userId });
  if (!membership) throw createFieldError(fieldName, 'not_a_member');
  await requireNotBlocked(context, actorId, userId);
}

export function listAdminIds({ db }, communityId) {
  return db('memberships').where({ communityId, status: 'active', role: 'admin' }).pluck('user_id');
}

/** Locks and returns a community that is not closed. Every membership change starts here. */
export async function lockCommunity({ db }, communityId) {
  const community = await db('communities')
    .where({ id: communityId, closedAt: null })
    .forUpdate()
    .first();
  if (!community) throw new AppError('not_found');
  return community;
}

/** Selects what `requireReadAccess` needs, for the parameters `:communityId` and `:actorId`. */
export const READ_ACCESS_SQL = `
  select join_mode, exists (
    select from memberships
    where community_id = communities.id and user_id = :actorId and status = 'active'
  ) as is_member
  from communities where id = :communityId and closed_at is null`;

export function requireReadAccess(access) {
  if (!access) throw new AppError('not_found');
  if (!canReadCommunity(access)) throw new AppError('membership_required');
}
