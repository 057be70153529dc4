import { AppError, createFieldError } from '@manita/rules/errors.js';
import { DAY_MS } from '@manita/rules/time.js';
import { difference } from 'es-toolkit';
import { runTransaction } from '../db/runTransaction.js';
import { lockExistingUser } from '../members/guards.js';
import { encodePhoto } from './encodePhoto.js';

const URL_PREFIX = '/photos/';

// Long enough for a draft to be finished.
const UNATTACHED_PHOTO_LIFETIME_MS = 30 * DAY_MS;

function toPhotoId(url) {
  return url.slice(URL_PREFIX.length);
}

export async function uploadPhoto(rootContext, { actorId, bytes }) {
  const jpeg = await encodePhoto(bytes);
  return runTransaction(rootContext, async ({ db, clock }) => {
    await lockExistingUser({ db }, actorId);
    const [{ id }] = await db('photos').insert(
      { ownerId: actorId, jpeg, createdAt: clock.now() },
      'id',
    );
    return { id, url: URL_PREFIX + id };
  });
}

export async function getPhoto({ db }, { photoId }) {
  const photo = await db('photos').where({ id: photoId }).first('jpeg');
  if (!photo) throw new AppError('not_found');
  return photo.jpeg;
}

/** Attaches the owner's new uploads among `urls`, and deletes the `previousUrls` left out. */
export async function replacePhotos({ db }, { ownerId, fieldName, previousUrls, urls }) {
  const addedIds = difference(urls, previousUrls).map(toPhotoId);
  if (addedIds.length > 0) {
    const attachedCount = await db('photos')
      .whereIn('id', addedIds)
      .where({ ownerId, isAttached: false })
      .update({ isAttached: true });
    if (attachedCount < addedIds.length) throw createFieldError(fieldName, 'photo_missing');
  }

  const removedIds = difference(previousUrls, urls).map(toPhotoId);
  if (removedIds.length > 0) await db('photos').whereIn('id', removedIds).delete();
}

export async function deleteUnattachedPhotos({ db, clock }) {
  await db('photos')
    .where({ isAttached: false })
    .where('createdAt', '<', new Date(clock.now() - UNATTACHED_PHOTO_LIFETIME_MS))
    .delete();
}
