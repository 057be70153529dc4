import { AppError } from '@manita/rules/errors.js';
import { replacePhotos } from '../photos/photos.js';
import { closePost, recordPostActivity, updatePost } from '../posts/postRecords.js';

function attachPhotos(context, item, previousItem) {
  return replacePhotos(context, {
    ownerId: item.authorId,
    fieldName: 'photos',
    previousUrls: previousItem?.photos ?? [],
    urls: item.photos,
  });
}

async function releaseReservation(context, item, actorId) {
  await updatePost(context, item, { status: 'open', reservedForId: null });
  const userIds = [item.authorId, item.reservedForId];
  await recordPostActivity(context, item, { type: 'item_released', userIds, actorId });
}

async function closeItem(context, item) {
  if (item.status === 'reserved') await releaseReservation(context, item, item.authorId);
  if (item.status !== 'closed') await closePost(context, item, { status: 'closed' });
}

export const itemHooks = {
  onCreated: attachPhotos,
  onEdited: attachPhotos,
  cancel: closeItem,
  releaseParticipant: releaseReservation,

  async cancelAsAuthor(context, item, actor) {
    if (item.authorId !== actor.id) throw new AppError('forbidden');
    if (item.paidHours !== null) throw new AppError('wrong_state');
    await closeItem(context, item);
  },
};
