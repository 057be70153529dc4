import { AppError } from '@manita/rules/errors.js';
import { POST_CONTENT_SCHEMAS } from '@manita/rules/posts.js';
import { isEditable } from '@manita/rules/postStatuses.js';
import { buildSearchText, getSkillKey } from '@manita/rules/skills.js';
import { parseInput } from '@manita/rules/validation.js';
import { lockMembershipsForShare, requireActiveMember } from '../communities/guards.js';
import { publishCommunityChange } from '../communities/publishCommunityChange.js';
import { insertIdempotently } from '../db/insertIdempotently.js';
import { runTransaction } from '../db/runTransaction.js';
import { inviteHelper } from '../jobs/applications.js';
import { changePost } from './changePost.js';
import { getPost } from './getPost.js';
import { cancelIfPossible, POST_KIND_HOOKS } from './postKindHooks.js';
import { recordPostActivity, updatePost } from './postRecords.js';

function addSearchColumns(content) {
  const { title, description, skills = [] } = content;
  const searchText = buildSearchText([title, description], skills);
  return { ...content, searchText, skillKeys: skills.map(getSkillKey) };
}

export function createPost(rootContext, { actorId, invitedUserId, ...content }) {
  return runTransaction(rootContext, async (context) => {
    const { communityId } = content;
    await lockMembershipsForShare(context, communityId);
    await requireActiveMember(context, { communityId, userId: actorId });

    const values = {
      ...addSearchColumns(content),
      authorId: actorId,
      createdAt: context.clock.now(),
    };
    const { row: post, isNew } = await insertIdempotently(context.db, 'posts', values, 'authorId');
    if (isNew) {
      await POST_KIND_HOOKS[post.kind].onCreated(context, post);
      if (invitedUserId) await inviteHelper(context, post, invitedUserId);
      await publishCommunityChange(context, communityId);
    }
    return getPost(context, { actorId, postId: post.id });
  });
}

export function editPost(rootContext, { actorId, postId, changes }) {
  return changePost(rootContext, { actorId, postId }, async (context, post) => {
    if (post.authorId !== actorId) throw new AppError('forbidden');
    if (!isEditable(post)) throw new AppError('wrong_state');

    // Validated as a whole, because some rules span fields that `changes` may omit.
    const content = parseInput(POST_CONTENT_SCHEMAS[post.kind], {
      ...post,
      startsAt: post.startsAt?.toISOString(),
      endsAt: post.endsAt?.toISOString(),
      ...changes,
    });
    const editedPost = await updatePost(context, post, addSearchColumns(content));
    await POST_KIND_HOOKS[post.kind].onEdited(context, editedPost, post);
  });
}

export function cancelPost(rootContext, { actorId, postId }) {
  return changePost(rootContext, { actorId, postId }, (context, post, actor) =>
    POST_KIND_HOOKS[post.kind].cancelAsAuthor(context, post, actor),
  );
}

/** Takes a post off the board. Hours owed for finished work stay payable. */
export function removePost(rootContext, { actorId, postId }) {
  return changePost(rootContext, { actorId, postId }, async (context, post, actor) => {
    if (!actor.isAdmin) throw new AppError('admin_required');
    if (post.removedAt) return;

    await cancelIfPossible(context, post);
    await updatePost(context, post, { removedAt: context.clock.now() });
    await recordPostActivity(context, post, {
      type: 'post_removed',
      userIds: [post.authorId],
      actorId,
    });
  });
}
