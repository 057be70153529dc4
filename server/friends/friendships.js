import { AppError } from '@manita/rules/errors.js';
import { recordActivity } from '../activity/activities.js';
import { fetchNewestFirst } from '../db/pagination.js';
import { prepareStatement } from '../db/prepareStatement.js';
import { runTransaction } from '../db/runTransaction.js';
import { lockUserPair, requireNotBlocked } from '../members/guards.js';

// Returns no row for a repeated request. A request that crosses a pending one accepts it.
const upsertRequest = prepareStatement(`
  insert into friendships as existing (requester_id, addressee_id, created_at)
  values (:actorId, :userId, :now)
  on conflict (least(requester_id, addressee_id), greatest(requester_id, addressee_id)) do update
  set requester_id = excluded.requester_id,
    addressee_id = excluded.addressee_id,
    created_at = excluded.created_at,
    status = case existing.status when 'pending' then 'accepted' else 'pending' end
  where existing.status = 'declined'
    or existing.status = 'pending' and existing.addressee_id = :actorId
  returning *`);

export function queryFriendship({ db }, userId, otherUserId) {
  return db('friendships').whereIn(
    ['requesterId', 'addresseeId'],
    [
      [userId, otherUserId],
      [otherUserId, userId],
    ],
  );
}

/** Sends a friend request, or accepts the one that `userId` has sent. */
export function requestFriendship(rootContext, { actorId, userId }) {
  return runTransaction(rootContext, async (context) => {
    await lockUserPair(context, { actorId, userId });
    await requireNotBlocked(context, actorId, userId);

    const [friendship] = await upsertRequest(context.db, {
      actorId,
      userId,
      now: context.clock.now(),
    });
    if (!friendship) return queryFriendship(context, actorId, userId).first();

    const type = friendship.status === 'accepted' ? 'friend_accepted' : 'friend_requested';
    await recordActivity(context, { type, userIds: [userId], actorId });
    return friendship;
  });
}

export async function declineFriendship({ db, publishEvent }, { actorId, userId }) {
  const [friendship] = await db('friendships')
    .where({ requesterId: userId, addresseeId: actorId })
    .whereNot({ status: 'accepted' })
    .update({ status: 'declined' }, '*');
  if (!friendship) throw new AppError('not_found');
  publishEvent({ type: 'data.changed', userIds: [userId] });
  return friendship;
}

/** Removes a friend, or withdraws a request. */
export async function endFriendship(context, { actorId, userId }) {
  const deletedCount = await queryFriendship(context, actorId, userId).delete();
  if (deletedCount > 0) context.publishEvent({ type: 'data.changed', userIds: [userId] });
}

export function listFriends({ db }, { actorId, status, ...page }) {
  const queryAs = (ownColumn, otherColumn) =>
    db('friendships')
      .where({ [ownColumn]: actorId, status: status === 'accepted' ? 'accepted' : 'pending' })
      .select({ userId: otherColumn }, 'createdAt');
  const incoming = queryAs('addresseeId', 'requesterId');
  const outgoing = queryAs('requesterId', 'addresseeId');
  const sides = { accepted: [incoming, outgoing], incoming: [incoming], outgoing: [outgoing] };

  const query = db(db.unionAll(sides[status]).as('friends'))
    .join('users', 'users.id', 'userId')
    .select('userId', 'displayName', 'photoUrl', 'skills', 'friends.createdAt');
  return fetchNewestFirst(query, page, ['friends.createdAt', 'userId']);
}
