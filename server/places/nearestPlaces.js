import { prepareStatement } from '../db/prepareStatement.js';
import { buildBoundingBoxSql, buildDistanceSql, getBoundingBox } from './geometry.js';

const EXPANDING_RADII_KM = [25, 150, 1000, 3500];

const selectWithinRadius = prepareStatement(`
  select * from (
    select name, region, country_code, lat, lng, population,
      ${buildDistanceSql('lat', 'lng')} as distance_km
    from places where ${buildBoundingBoxSql('lat', 'lng')}
  ) candidates
  where distance_km <= :radiusKm
  order by distance_km, population desc
  limit :limit`);

export async function findNearestPlaces(db, { lat, lng, limit }) {
  let places;
  for (const radiusKm of EXPANDING_RADII_KM) {
    const boundingBox = getBoundingBox({ lat, lng }, radiusKm);
    places = await selectWithinRadius(db, { lat, lng, radiusKm, limit, ...boundingBox });
    if (places.length === limit) break;
  }
  return places;
}
