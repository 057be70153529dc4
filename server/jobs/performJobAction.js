import { changePost } from '../posts/changePost.js';
import { applyJobAction } from './applyJobAction.js';
import { confirmInOneStatement } from './confirmInOneStatement.js';

export async function performJobAction(rootContext, actionName, input) {
  const confirmedJob =
    actionName === 'confirm' && (await confirmInOneStatement(rootContext, input));
  if (confirmedJob) return confirmedJob;

  return changePost(rootContext, { ...input, kind: 'job' }, (context, job, actor) =>
    applyJobAction(context, actionName, { job, actor, input }),
  );
}
