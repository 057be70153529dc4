import { AppError, createFieldError } from '@manita/rules/errors.js';

/** Throws `blocked` when either user has blocked the other. */
export async function requireNotBlocked({ db }, userId, otherUserId) {
  const block = await db('blocks')
    .where({ blockerId: userId, blockedId: otherUserId })
    .orWhere({ blockerId: otherUserId, blockedId: userId })
    .first();
  if (block) throw new AppError('blocked');
}

/** Keeps the account from being deleted until the transaction ends. */
export async function lockExistingUser({ db }, userId) {
  const user = await db('users').where({ id: userId, deletedAt: null }).forShare().first('id');
  if (!user) throw new AppError('not_found');
}

/** Serializes changes to the relationship between the actor and another existing user. */
export async function lockUserPair({ db }, { actorId, userId }) {
  if (userId === actorId) throw createFieldError('userId', 'invalid');
  const lockedIds = await db('users')
    .whereIn('id', [actorId, userId])
    .whereNull('deletedAt')
    .orderBy('id')
    .forNoKeyUpdate()
    .pluck('id');
  if (lockedIds.length < 2) throw new AppError('not_found');
}
