import { buildPage } from '../db/pagination.js';
import { getCountryName, getRegionName } from './areaNames.js';
import { findNearestPlaces } from './nearestPlaces.js';
import { searchPlaces } from './searchPlaces.js';

function toPlace({ name, region, countryCode, lat, lng, population }, language) {
  const country = getCountryName(countryCode, language);
  return {
    name,
    region: getRegionName(region, language),
    country,
    countryCode,
    lat,
    lng,
    population,
  };
}

/** Lists places by name when `q` is given, and by distance otherwise. */
export async function listPlaces({ db }, { q, lat, lng, language, cursor, limit }) {
  // The data never changes, so an offset is a stable cursor.
  const [offset] = cursor ?? [0];
  const findPlaces = q === undefined ? findNearestPlaces : searchPlaces;
  const rows = await findPlaces(db, { q, lat, lng, limit: offset + limit + 1 });
  const places = rows.slice(offset).map((row) => toPlace(row, language));
  return buildPage(places, limit, () => [offset + limit]);
}
