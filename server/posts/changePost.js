import { runTransaction } from '../db/runTransaction.js';
import { getPost } from './getPost.js';
import { lockPost } from './postRecords.js';

/** Runs `change(context, post, actor)` in a transaction on the locked post, and returns its view. */
export async function changePost(rootContext, { actorId, postId, kind }, change) {
  await runTransaction(rootContext, async (context) => {
    const { post, actor } = await lockPost(context, { actorId, postId, kind });
    await change(context, post, actor);
  });
  return getPost(rootContext, { actorId, postId });
}
