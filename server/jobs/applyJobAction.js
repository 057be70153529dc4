import { checkJobAction } from '@manita/rules/jobActions.js';
import {
  applyToJob,
  cancelJob,
  chooseHelper,
  releaseHelper,
  withdrawFromJob,
} from './applications.js';
import { claimHours, payJob } from './completion.js';
import { answerDispute, openDispute, resolveDispute } from './disputes.js';

const EFFECTS = {
  accept: applyToJob,
  withdraw: withdrawFromJob,
  choose: chooseHelper,
  release: releaseHelper,
  cancel: cancelJob,
  done: claimHours,
  confirm: payJob,
  dispute: openDispute,
  answer: answerDispute,
  resolve: resolveDispute,
};

/** Checks an action on a locked job against the state machine, then applies its effect. */
export async function applyJobAction(context, actionName, { job, actor, input }) {
  const applications = await context.db('jobAssignments').where({ postId: job.id });
  const attempt = { job: { ...job, applications }, actor, input, now: context.clock.now() };
  const { isRepeat } = checkJobAction(actionName, attempt);
  if (!isRepeat) await EFFECTS[actionName](context, job, input);
}
