import { AppError } from '@manita/rules/errors.js';
import { prepareStatement } from '../db/prepareStatement.js';
import { buildPersonSql } from '../members/personSql.js';

const selectCommunity = prepareStatement(`
  select id, name, description, center_lat, center_lng, radius_km, town, join_mode, created_by,
    member_count, created_at,
    (select json_build_object('role', role, 'status', status) from memberships
      where community_id = communities.id and user_id = :actorId) as membership,
    (select coalesce(json_agg(${buildPersonSql('user_id')} order by joined_at), '[]')
      from memberships
      where community_id = communities.id and status = 'active' and role = 'admin') as admins,
    (select json_build_object(
        'job', count(*) filter (where kind = 'job'),
        'experience', count(*) filter (where kind = 'experience'),
        'item', count(*) filter (where kind = 'item'))
      from posts where community_id = communities.id and is_listed) as post_counts
  from communities
  where id = :communityId and closed_at is null`);

const selectAdminOverview = prepareStatement(`
  select
    (select count(*) from memberships
      where community_id = communities.id and status = 'pending') as pending_count,
    (select count(*) from posts
      where community_id = communities.id and closed_at is null and status = 'disputed'
    ) as dispute_count,
    json_build_object(
      'invite', has_invited or member_count > 1,
      'firstJob', has_exchange or exists (
        select from posts where community_id = communities.id and closed_at is null and kind = 'job'),
      'firstMember', member_count > 1,
      'secondAdmin', :adminCount > 1,
      'firstExchange', has_exchange
    ) as checklist
  from communities,
    lateral (
      select exists (select from transactions where community_id = communities.id) as has_exchange
    ) exchanges
  where id = :communityId`);

export async function getCommunity({ db }, { actorId, communityId }) {
  const [community] = await selectCommunity(db, { actorId, communityId });
  if (!community) throw new AppError('not_found');
  if (community.membership?.role !== 'admin') return community;

  const adminCount = community.admins.length;
  const [adminOverview] = await selectAdminOverview(db, { communityId, adminCount });
  return { ...community, ...adminOverview };
}
