import { RADIUS_KM_LIMITS } from '@manita/rules/communities.js';
import { KM_PER_DEGREE } from '@manita/rules/coordinates.js';
import { buildPage, MIN_ID } from '../db/pagination.js';
import { prepareStatement } from '../db/prepareStatement.js';
import { buildIsoTimestampSql } from '../db/timestampSql.js';
import { buildBoundingBoxSql, buildDistanceSql, getBoundingBox } from '../places/geometry.js';

// The latitude test discards most of the bounding box before any trigonometry runs.
const selectNearby = prepareStatement(`
  with candidates as materialized (
    select id, radius_km, ${buildDistanceSql('center_lat', 'center_lng')} as distance_km
    from communities
    where closed_at is null and ${buildBoundingBoxSql('center_lat', 'center_lng')}
      and abs(center_lat - :lat) * ${KM_PER_DEGREE} <= radius_km + :radius::float8
  ), page as (
    select id, distance_km from candidates
    where distance_km <= radius_km + :radius::float8
      and (distance_km, id) > (:afterDistanceKm, :afterId)
    order by distance_km, id
    limit :limit
  )
  select coalesce(json_agg((
    select to_json(details) from (
      select id, name, description, town, center_lat as "centerLat", center_lng as "centerLng",
        radius_km as "radiusKm", join_mode as "joinMode", member_count as "memberCount",
        created_by as "createdBy", ${buildIsoTimestampSql('created_at')} as "createdAt",
        distance_km as "distanceKm",
        (select count(*) from posts
          where community_id = page.id and kind = 'job' and is_listed) as "openJobCount",
        (select jsonb_object_agg(community_id, jsonb_build_object('role', role, 'status', status))
          from memberships where user_id = :actorId) -> id::text as membership
      from communities where id = page.id
    ) details
  ) order by distance_km, id), '[]') as communities
  from page`);

/** Lists each community whose area touches the search circle, nearest centre first. */
export async function listNearbyCommunities({ db }, { actorId, lat, lng, radius, cursor, limit }) {
  const [afterDistanceKm, afterId] = cursor ?? [-1, MIN_ID];
  const [{ communities }] = await selectNearby(db, {
    ...getBoundingBox({ lat, lng }, radius + RADIUS_KM_LIMITS.max),
    actorId,
    lat,
    lng,
    radius,
    afterDistanceKm,
    afterId,
    limit: limit + 1,
  });
  return buildPage(communities, limit, (community) => [community.distanceKm, community.id]);
}
