import { buildPage } from '../db/pagination.js';
import { prepareStatement } from '../db/prepareStatement.js';
import { buildPersonSql } from '../members/personSql.js';

const selectActivities = prepareStatement(`
  select activities.id, activities.type, activities.hours, activities.is_seen, activities.created_at,
    ${buildPersonSql('actor_id')} as actor,
    (select json_build_object('id', id, 'name', name)
      from communities where id = activities.community_id) as community,
    (select json_build_object('id', id, 'title', title, 'kind', kind)
      from posts where id = post_id) as post
  from activities
  where user_id = :userId and activities.id < :beforeId
  order by activities.id desc
  limit :limit`);

/**
 * Notifies `userIds`, except the actor, through their activity list and their sockets.
 * `type` is a key of `activity.types` in the translation files.
 */
export async function recordActivity({ db, clock, publishEvent }, { userIds, ...activity }) {
  const recipientIds = [...new Set(userIds)].filter((userId) => userId !== activity.actorId);
  if (recipientIds.length === 0) return;

  const createdAt = clock.now();
  const rows = await db('activities').insert(
    recipientIds.map((userId) => ({ ...activity, userId, createdAt })),
    ['id', 'userId'],
  );
  for (const { id, userId } of rows) publishEvent({ type: 'activity.new', userIds: [userId], id });
}

export async function listActivities({ db }, { actorId, cursor, limit }) {
  const [beforeId = Number.MAX_SAFE_INTEGER] = cursor ?? [];
  const rows = await selectActivities(db, { userId: actorId, beforeId, limit: limit + 1 });
  return buildPage(rows, limit, (activity) => [activity.id]);
}

export async function markActivitiesSeen({ db }, { actorId, lastId }) {
  await db('activities')
    .where({ userId: actorId, isSeen: false })
    .where('id', '<=', lastId)
    .update({ isSeen: true });
}

export async function loadActivityFrames({ db }, { id }, userId) {
  const [activity] = await selectActivities(db, { userId, beforeId: id + 1, limit: 1 });
  return [{ type: 'activity.new', activity }];
}
