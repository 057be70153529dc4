import { AppError } from '@manita/rules/errors.js';
import { getItemParties } from '@manita/rules/items.js';
import { requireOtherMember } from '../communities/guards.js';
import { changePost } from '../posts/changePost.js';
import { payPrice } from '../posts/payPrice.js';
import { closePost, recordPostActivity, updatePost } from '../posts/postRecords.js';
import { itemHooks } from './itemHooks.js';

function changeItem(context, { actorId, postId }, change) {
  return changePost(context, { actorId, postId, kind: 'item' }, change);
}

/** Only an open item can be edited, so reserving it fixes its price. */
export function reserveItem(rootContext, { actorId, postId, userId }) {
  return changeItem(rootContext, { actorId, postId }, async (context, item) => {
    if (item.authorId !== actorId) throw new AppError('forbidden');
    if (item.status === 'reserved' && item.reservedForId === userId) return;
    if (item.status !== 'open') throw new AppError('wrong_state');
    const { communityId } = item;
    await requireOtherMember(context, { actorId, communityId, userId, fieldName: 'userId' });

    await updatePost(context, item, { status: 'reserved', reservedForId: userId });
    await recordPostActivity(context, item, { type: 'item_reserved', userIds: [userId], actorId });
  });
}

export function unreserveItem(rootContext, { actorId, postId }) {
  return changeItem(rootContext, { actorId, postId }, async (context, item, actor) => {
    if (item.status === 'open' && actor.isMember) return;
    if (actorId !== item.authorId && actorId !== item.reservedForId) {
      throw new AppError('forbidden');
    }
    if (item.status !== 'reserved') throw new AppError('wrong_state');
    await itemHooks.releaseParticipant(context, item, actorId);
  });
}

export function receiveItem(rootContext, { actorId, postId, expectedCredits }) {
  return changeItem(rootContext, { actorId, postId }, async (context, item) => {
    const { receiverId, giverId } = getItemParties(item);
    if (actorId !== receiverId) throw new AppError('forbidden');
    if (item.paidHours !== null) return;
    if (item.status !== 'reserved') throw new AppError('wrong_state');

    const payment = { post: item, fromUserId: actorId, toUserId: giverId, expectedCredits };
    const hours = await payPrice(context, payment);
    await closePost(context, item, { status: 'closed', paidHours: hours });
    const userIds = [giverId];
    await recordPostActivity(context, item, { type: 'item_received', userIds, actorId, hours });
  });
}
