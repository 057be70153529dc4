import { AppError } from '@manita/rules/errors.js';
import { buildSearchText, getSkillKey } from '@manita/rules/skills.js';
import { compact } from 'es-toolkit';
import { runTransaction } from '../db/runTransaction.js';
import { replacePhotos } from '../photos/photos.js';

export const OWN_PROFILE_COLUMNS = [
  'id',
  'displayName',
  'bio',
  'skills',
  'photoUrl',
  'homeLat',
  'homeLng',
  'language',
  'pushToken',
  'isProfileComplete',
  'createdAt',
];

export function getOwnProfile({ db }, { actorId }) {
  return db('users').where({ id: actorId }).first(OWN_PROFILE_COLUMNS);
}

export function updateOwnProfile(rootContext, { actorId, ...changes }) {
  return runTransaction(rootContext, async (context) => {
    const { db } = context;
    const user = await db('users').where({ id: actorId, deletedAt: null }).forNoKeyUpdate().first();
    if (!user) throw new AppError('unauthenticated');

    const { displayName, skills, photoUrl } = { ...user, ...changes };
    await replacePhotos(context, {
      ownerId: actorId,
      fieldName: 'photoUrl',
      previousUrls: compact([user.photoUrl]),
      urls: compact([photoUrl]),
    });

    const derivedColumns = {
      skillKeys: skills.map(getSkillKey),
      searchText: buildSearchText([displayName], skills),
      isProfileComplete: user.isProfileComplete || changes.displayName !== undefined,
    };
    const [profile] = await db('users')
      .where({ id: actorId })
      .update({ ...changes, ...derivedColumns }, OWN_PROFILE_COLUMNS);
    return profile;
  });
}
