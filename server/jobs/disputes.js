import { listAdminIds } from '../communities/guards.js';
import { closePost, recordPostActivity, updatePost } from '../posts/postRecords.js';
import { payOrMarkOverdue } from './completion.js';

async function publishToAdmins(context, job) {
  const userIds = await listAdminIds(context, job.communityId);
  context.publishEvent({ type: 'data.changed', userIds });
}

export async function openDispute(context, job, { actorId, reason, hours }) {
  await updatePost(context, job, {
    status: 'disputed',
    disputeReason: reason,
    disputeHours: hours,
    disputedAt: context.clock.now(),
    autoConfirmAt: null,
  });
  const userIds = [job.helperId, ...(await listAdminIds(context, job.communityId))];
  await recordPostActivity(context, job, { type: 'job_disputed', userIds, actorId });
}

export async function answerDispute(context, job, { actorId, answer }) {
  await updatePost(context, job, { disputeAnswer: answer, answeredAt: context.clock.now() });
  await recordPostActivity(context, job, {
    type: 'job_answered',
    userIds: [job.authorId],
    actorId,
  });
  await publishToAdmins(context, job);
}

export async function resolveDispute(context, job, { actorId, hours, note }) {
  const ruledAt = context.clock.now();
  const ruling = { awardedHours: hours, rulingNote: note, ruledById: actorId, ruledAt };
  const userIds = [job.authorId, job.helperId];
  await recordPostActivity(context, job, { type: 'job_ruled', userIds, actorId, hours });
  await publishToAdmins(context, job);

  if (hours === 0) {
    await closePost(context, job, { ...ruling, status: 'cancelled' });
    return;
  }
  const changes = { ...ruling, status: 'done_pending', autoConfirmAt: ruledAt };
  await payOrMarkOverdue(context, await updatePost(context, job, changes));
}
