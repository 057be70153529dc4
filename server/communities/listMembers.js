import { buildPage } from '../db/pagination.js';
import { prepareStatement } from '../db/prepareStatement.js';
import { whereSearchMatches } from '../db/search.js';
import { READ_ACCESS_SQL, requireAdmin, requireReadAccess } from './guards.js';

const selectReadAccess = prepareStatement(READ_ACCESS_SQL);

// NOT IN would rescan the payments for each member once they outgrow work_mem.
const HAS_NO_EXCHANGE_SQL = `user_id = any (array(
  select user_id from memberships where community_id = :communityId
  except
  select unnest(array[from_user_id, to_user_id]) from transactions where community_id = :communityId))`;

/** Lists admins, then members, each by `joinedAt`. Only admins see other statuses. */
export async function listMembers(context, input) {
  const { actorId, communityId, q, status, withoutExchanges, cursor, limit } = input;
  const [access] = await selectReadAccess(context.db, { actorId, communityId });
  requireReadAccess(access);
  if (status !== 'active' || withoutExchanges) {
    await requireAdmin(context, { communityId, userId: actorId });
  }

  const query = context
    .db('memberships')
    .join('users', 'users.id', 'userId')
    .where({ communityId, status })
    .modify(whereSearchMatches, 'searchText', q)
    .select('userId', 'displayName', 'photoUrl', 'skills', 'role', 'status', 'joinedAt')
    .orderBy(['role', 'joinedAt', 'userId'])
    .limit(limit + 1);
  if (status === 'pending') query.select('introduction', 'wasRemoved');
  if (withoutExchanges) query.whereRaw(HAS_NO_EXCHANGE_SQL, { communityId });
  if (cursor) query.whereRaw('(role, joined_at, user_id) > (?, ?, ?)', cursor);

  return buildPage(await query, limit, (member) => [member.role, member.joinedAt, member.userId]);
}
