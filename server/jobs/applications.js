import { requireOtherMember } from '../communities/guards.js';
import { requireNotBlocked } from '../members/guards.js';
import { closePost, recordPostActivity, updatePost } from '../posts/postRecords.js';

function saveApplication({ db, clock }, job, application) {
  return db('jobAssignments')
    .insert({ ...application, postId: job.id, appliedAt: clock.now() })
    .onConflict(['postId', 'helperId'])
    .merge();
}

/** Moves all of a job's applications from one state to another, and returns their helper ids. */
async function updateApplicationStates({ db }, job, { from, to }) {
  const applications = await db('jobAssignments')
    .where({ postId: job.id, state: from })
    .update({ state: to }, ['helperId']);
  return applications.map((application) => application.helperId);
}

async function reopenJob(context, job) {
  await updatePost(context, job, { status: 'open', helperId: null, assignedAt: null });
  const userIds = await updateApplicationStates(context, job, { from: 'declined', to: 'applied' });
  await recordPostActivity(context, job, { type: 'job_reopened', userIds });
}

export async function inviteHelper(context, job, userId) {
  const { authorId: actorId, communityId } = job;
  await requireOtherMember(context, { actorId, communityId, userId, fieldName: 'invitedUserId' });
  await context.db('posts').where({ id: job.id }).update({ invitedUserId: userId });
  await recordPostActivity(context, job, { type: 'job_invited', userIds: [userId], actorId });
}

export async function applyToJob(context, job, { actorId, note }) {
  await requireNotBlocked(context, actorId, job.authorId);
  await saveApplication(context, job, { helperId: actorId, state: 'applied', note });
  await recordPostActivity(context, job, { type: 'job_applied', userIds: [job.authorId], actorId });
}

/** Withdraws an application, or declines an invitation. */
export async function withdrawFromJob(context, job, { actorId }) {
  await saveApplication(context, job, { helperId: actorId, state: 'withdrawn', note: '' });
  if (job.helperId === actorId) await reopenJob(context, job);
  if (job.helperId === actorId || job.status === 'open') {
    const userIds = [job.authorId];
    await recordPostActivity(context, job, { type: 'job_withdrawn', userIds, actorId });
  }
}

export async function chooseHelper(context, job, { actorId, helperId }) {
  await context
    .db('jobAssignments')
    .where({ postId: job.id, helperId })
    .update({ state: 'chosen' });
  const declinedIds = await updateApplicationStates(context, job, {
    from: 'applied',
    to: 'declined',
  });
  await updatePost(context, job, { status: 'assigned', helperId, assignedAt: context.clock.now() });
  await recordPostActivity(context, job, { type: 'job_chosen', userIds: [helperId], actorId });
  await recordPostActivity(context, job, { type: 'job_declined', userIds: declinedIds, actorId });
}

export async function releaseHelper(context, job, { actorId }) {
  const userIds = await updateApplicationStates(context, job, { from: 'chosen', to: 'released' });
  await reopenJob(context, job);
  await recordPostActivity(context, job, { type: 'job_released', userIds, actorId });
}

export async function cancelJob(context, job) {
  const applicantIds = await updateApplicationStates(context, job, {
    from: 'applied',
    to: 'declined',
  });
  await closePost(context, job, { status: 'cancelled' });
  const userIds = job.helperId ? [job.helperId] : applicantIds;
  await recordPostActivity(context, job, { type: 'job_cancelled', userIds });
}
