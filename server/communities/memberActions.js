import { AppError } from '@manita/rules/errors.js';
import { recordActivity } from '../activity/activities.js';
import { runTransaction } from '../db/runTransaction.js';
import { releaseCommitments } from '../posts/commitments.js';
import { lockCommunity, requireAdmin } from './guards.js';
import { discardRequest, queryMembership, requireOtherAdmin } from './memberships.js';
import { publishCommunityChange } from './publishCommunityChange.js';

async function admitMember(context, membership) {
  const joinedAt = context.clock.now();
  await queryMembership(context, membership).update({
    status: 'active',
    wasRemoved: false,
    joinedAt,
  });
}

async function removeMember(context, membership) {
  const { userId, communityId } = membership;
  await requireOtherAdmin(context, membership);
  await releaseCommitments(context, { userId, communityIds: [communityId] });
  await queryMembership(context, membership).update({ status: 'removed', role: 'member' });
}

async function promoteMember(context, membership) {
  await queryMembership(context, membership).update({ role: 'admin' });
}

async function demoteAdmin(context, membership) {
  await requireOtherAdmin(context, membership);
  await queryMembership(context, membership).update({ role: 'member' });
}

/** What an admin can do to a membership, which is undefined after a request is declined. */
export const MEMBER_ACTIONS = {
  approve: {
    from: 'pending',
    isRepeat: (membership) => membership?.status === 'active',
    apply: admitMember,
    activityType: 'join_approved',
  },
  decline: {
    from: 'pending',
    isRepeat: (membership) => !membership || membership.status === 'removed',
    apply: discardRequest,
    activityType: 'join_declined',
  },
  remove: {
    from: 'active',
    isRepeat: (membership) => membership?.status === 'removed',
    apply: removeMember,
    activityType: 'member_removed',
  },
  readmit: {
    from: 'removed',
    isRepeat: (membership) => membership?.status === 'active',
    apply: admitMember,
    activityType: 'join_approved',
  },
  promote: {
    from: 'active',
    isRepeat: (membership) => membership?.role === 'admin',
    apply: promoteMember,
    activityType: 'member_promoted',
  },
  demote: {
    from: 'active',
    isRepeat: (membership) => membership?.status === 'active' && membership.role === 'member',
    apply: demoteAdmin,
    activityType: 'member_demoted',
  },
};

export function performMemberAction(rootContext, actionName, { actorId, communityId, userId }) {
  const action = MEMBER_ACTIONS[actionName];
  return runTransaction(rootContext, async (context) => {
    await lockCommunity(context, communityId);
    await requireAdmin(context, { communityId, userId: actorId });
    const findMembership = () => queryMembership(context, { communityId, userId }).first();

    const membership = await findMembership();
    if (!action.isRepeat(membership)) {
      if (!membership) throw new AppError('not_found');
      if (membership.status !== action.from) throw new AppError('wrong_state');
      await action.apply(context, membership);

      const type = action.activityType;
      await recordActivity(context, { type, userIds: [userId], actorId, communityId });
      await publishCommunityChange(context, communityId);
    }
    const { role = null, status = null } = (await findMembership()) ?? {};
    return { communityId, userId, role, status };
  });
}
