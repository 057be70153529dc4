import { EARTH_RADIUS_KM, KM_PER_DEGREE, toRadians } from '@manita/rules/coordinates.js';

/** Returns the SQL for the great-circle distance in km from the parameters `:lat` and `:lng`. */
export function buildDistanceSql(latColumn, lngColumn) {
  return `${2 * EARTH_RADIUS_KM} * asin(least(1, sqrt(
    sin(radians(${latColumn} - :lat) / 2) ^ 2 +
    cos(radians(${latColumn})) * cos(radians(:lat)) * sin(radians(${lngColumn} - :lng) / 2) ^ 2)))`;
}

/** Returns the SQL condition for the parameters that `getBoundingBox` yields. */
export function buildBoundingBoxSql(latColumn, lngColumn) {
  return `${latColumn} between :minLat and :maxLat and ${lngColumn} between :minLng and :maxLng`;
}

/** Returns a box that contains the circle. At a pole or at ±180° it spans every longitude. */
export function getBoundingBox({ lat, lng }, radiusKm) {
  const latSpan = radiusKm / KM_PER_DEGREE;
  const latitudeBand = { minLat: lat - latSpan, maxLat: lat + latSpan, minLng: -180, maxLng: 180 };
  if (Math.abs(lat) + latSpan >= 90) return latitudeBand;

  const lngSpanRadians = Math.asin(Math.sin(toRadians(latSpan)) / Math.cos(toRadians(lat)));
  const lngSpan = (lngSpanRadians * 180) / Math.PI;
  if (Math.abs(lng) + lngSpan >= 180) return latitudeBand;
  return { ...latitudeBand, minLng: lng - lngSpan, maxLng: lng + lngSpan };
}
