import { canCancelExperience } from './experiences.js';
import { JOB_ACTIONS } from './jobActions.js';

export function isEditable({ status }) {
  return status === 'open' || status === 'full';
}

/** Whether a post can still be withdrawn, by its author, by removal or by the author's departure. */
export function isCancellable(post, now) {
  if (post.kind === 'job') return JOB_ACTIONS.cancel.from.includes(post.status);
  return post.kind === 'experience' ? canCancelExperience(post, now) : post.status !== 'closed';
}
