import { getSpendableHours } from '@manita/rules/hours.js';
import { prepareStatement } from '../db/prepareStatement.js';
import { listTasks } from './tasks.js';

const selectOverview = prepareStatement(`
  select balance, held, entry_count,
    (select count(*) from messages
      where recipient_id = :actorId and read_at is null) as unread_message_count,
    (select coalesce(json_agg(json_build_object(
        'id', id,
        'name', name,
        'town', town,
        'centerLat', center_lat,
        'centerLng', center_lng,
        'memberCount', member_count,
        'membership', json_build_object('role', role, 'status', status),
        'pendingCount', case when role = 'admin' then (
          select count(*) from memberships requests
          where requests.community_id = id and requests.status = 'pending') end
      ) order by joined_at), '[]')
      from memberships join communities on id = community_id
      where memberships.user_id = :actorId and status <> 'removed') as communities
  from accounts where user_id = :actorId`);

export async function getHome(context, { actorId }) {
  const [overview] = await selectOverview(context.db, { actorId });
  const tasks = await listTasks(context, { actorId, communities: overview.communities });
  return { ...overview, spendable: getSpendableHours(overview), tasks };
}
