import { JOB_ACTIONS, ACTIVE_APPLICATION_STATES } from '@manita/rules/jobActions.js';
import { recordPostActivity } from '../posts/postRecords.js';
import { cancelJob, withdrawFromJob } from './applications.js';
import { applyJobAction } from './applyJobAction.js';
import { requireNoOverdueJob } from './guards.js';

export const jobHooks = {
  onCreated: (context, job) => requireNoOverdueJob(context, job.authorId),

  async onEdited(context, job) {
    const userIds = await context
      .db('jobAssignments')
      .where({ postId: job.id, state: 'applied' })
      .pluck('helper_id');
    await recordPostActivity(context, job, { type: 'job_edited', userIds, actorId: job.authorId });
  },

  cancelAsAuthor: (context, job, actor) => applyJobAction(context, 'cancel', { job, actor }),

  cancel: cancelJob,

  async releaseParticipant(context, job, userId) {
    if (!JOB_ACTIONS.withdraw.from.includes(job.status)) return;
    const application = await context
      .db('jobAssignments')
      .where({ postId: job.id, helperId: userId })
      .first();
    const hasEnded = application && !ACTIVE_APPLICATION_STATES.includes(application.state);
    if (!hasEnded) await withdrawFromJob(context, job, { actorId: userId });
  },
};
