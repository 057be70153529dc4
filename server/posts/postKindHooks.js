import { hasStarted } from '@manita/rules/experiences.js';
import { isCancellable } from '@manita/rules/postStatuses.js';
import { experienceHooks } from '../experiences/experienceHooks.js';
import { itemHooks } from '../items/itemHooks.js';
import { jobHooks } from '../jobs/jobHooks.js';

/**
 * What differs between the kinds of post. Each hook runs in a transaction, on a locked post, and
 * may throw to roll it back.
 *
 * - `onCreated(context, post)` and `onEdited(context, post, previousPost)`
 * - `cancelAsAuthor(context, post, actor)` checks the actor and the status
 * - `cancel(context, post)` runs when an admin removes the post or its author departs
 * - `releaseParticipant(context, post, userId)` runs when anyone else involved departs
 */
export const POST_KIND_HOOKS = { job: jobHooks, experience: experienceHooks, item: itemHooks };

export async function cancelIfPossible(context, post) {
  const now = context.clock.now();
  // Once an experience has started, only its host's own cancellation refunds it.
  if (!isCancellable(post, now) || (post.kind === 'experience' && hasStarted(post, now))) return;
  await POST_KIND_HOOKS[post.kind].cancel(context, post);
}
