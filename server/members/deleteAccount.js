import { UNSETTLED_JOB_STATUSES } from '@manita/rules/jobs.js';
import { FORMER_MEMBER_NAME } from '@manita/rules/profile.js';
import { sortBy } from 'es-toolkit';
import { recordActivity } from '../activity/activities.js';
import { deleteAllSessions } from '../auth/sessions.js';
import { markCommunityClosed } from '../communities/lifecycle.js';
import { queryMembership } from '../communities/memberships.js';
import { publishCommunityChange } from '../communities/publishCommunityChange.js';
import { runTransaction } from '../db/runTransaction.js';
import { closeEndedExperience } from '../experiences/sweepEndedExperiences.js';
import { payDownToFloor } from '../jobs/completion.js';
import { queryCommitments, releaseCommitments } from '../posts/commitments.js';

const ANONYMOUS_PROFILE = {
  authSubject: null,
  displayName: FORMER_MEMBER_NAME,
  bio: '',
  skills: [],
  skillKeys: [],
  searchText: '',
  photoUrl: null,
  homeLat: null,
  homeLng: null,
  pushToken: null,
};

/** Includes communities that the user has left while a job there is unsettled. */
function lockCommunitiesOf(context, userId) {
  const { db } = context;
  const communityIds = db('memberships')
    .where({ userId })
    .select('communityId')
    .union(queryCommitments(context, userId).select('communityId'));
  return db('communities').whereIn('id', communityIds).orderBy('id').forUpdate().pluck('id');
}

/** Promotes the longest-standing member when no admin is left, or closes an empty community. */
async function ensureAdmin(context, communityId) {
  const successor = await context
    .db('memberships')
    .where({ communityId, status: 'active' })
    .orderBy(['role', 'joinedAt', 'userId'])
    .first();

  if (!successor) {
    await markCommunityClosed(context, communityId);
  } else if (successor.role !== 'admin') {
    await queryMembership(context, successor).update({ role: 'admin' });
    await recordActivity(context, {
      type: 'member_promoted',
      userIds: [successor.userId],
      communityId,
    });
  }
}

async function settleOwnPosts(context, posts) {
  // The sweep may not have released these holds yet, and the helpers below are owed them.
  const endedExperiences = posts.filter(({ endsAt }) => endsAt && endsAt <= context.clock.now());
  for (const experience of endedExperiences) await closeEndedExperience(context, experience);

  const unpaidJobs = posts.filter(({ status }) => UNSETTLED_JOB_STATUSES.includes(status));
  for (const job of sortBy(unpaidJobs, ['doneAt'])) await payDownToFloor(context, job);
}

async function leaveAllCommunities(context, userId) {
  const memberships = await context.db('memberships').where({ userId }).delete('*');
  for (const { communityId, role } of memberships) {
    if (role === 'admin') await ensureAdmin(context, communityId);
    await publishCommunityChange(context, communityId);
  }
}

async function erasePersonalData({ db, clock }, userId) {
  const conversationIds = db('conversations')
    .where({ firstUserId: userId })
    .orWhere({ secondUserId: userId })
    .select('id');
  await db('messages')
    .whereIn('conversationId', conversationIds)
    .where({ senderId: userId })
    .update({ body: '' });
  await db('friendships').where({ requesterId: userId }).orWhere({ addresseeId: userId }).delete();
  await db('blocks').where({ blockerId: userId }).delete();
  await db('activities').where({ userId }).delete();
  await db('supportTickets').where({ userId }).delete();
  await db('jobAssignments')
    .where({ helperId: userId })
    .whereNot({ note: '' })
    .update({ note: '' });
  await db('photos').where({ ownerId: userId }).delete();
  await db('posts')
    .where({ authorId: userId })
    .whereRaw(`(place_text is not null or photos <> '{}')`)
    .update({ placeText: null, photos: [] });
  await db('users')
    .where({ id: userId })
    .update({ ...ANONYMOUS_PROFILE, deletedAt: clock.now() });
}

export function deleteAccount(rootContext, { actorId: userId }) {
  return runTransaction(rootContext, async (context) => {
    await context.db('users').where({ id: userId }).forNoKeyUpdate().first('id');
    const communityIds = await lockCommunitiesOf(context, userId);
    const posts = await releaseCommitments(context, { userId, communityIds });

    // Jobs that the user helped with stay as they are: their authors can still confirm or dispute.
    await settleOwnPosts(
      context,
      posts.filter((post) => post.authorId === userId),
    );

    await leaveAllCommunities(context, userId);
    await erasePersonalData(context, userId);
    await deleteAllSessions(context, userId);
  });
}
