import { readGeoNames } from './readGeoNames.js';

const BATCH_SIZE = 5000;

// A score is log10(population), so an own name outranks an alternate of a place 30 times larger.
const OWN_NAME_SCORE = 1.5;

const INSERT_BATCH_SQL = `
  with batch as (
    select * from json_to_recordset(?) as place (
      id integer, name text, region text, "countryCode" text, "areaText" text,
      lat double precision, lng double precision, population integer,
      "searchNames" text[], "ownNameCount" integer)
  ), inserted_places as (
    insert into places (id, name, region, country_code, area_text, lat, lng, population)
    select id, name, region, "countryCode", "areaText", lat, lng, population from batch
  )
  insert into place_names (search_name, place_id, score)
  select search_name, id,
    log(population + 100.0::float8) + (name_index <= "ownNameCount")::integer * ${OWN_NAME_SCORE}
  from batch, unnest("searchNames") with ordinality as names (search_name, name_index)`;

/** Loads the bundled place data into an empty `places` table. */
export async function loadPlaces(db) {
  if (await db('places').first('id')) return;

  await db.transaction(async (transaction) => {
    const batch = [];
    const insertBatch = () => transaction.raw(INSERT_BATCH_SQL, [JSON.stringify(batch.splice(0))]);
    for await (const place of readGeoNames()) {
      batch.push(place);
      if (batch.length === BATCH_SIZE) await insertBatch();
    }
    await insertBatch();
  });
  // Sets the visibility map, which index-only scans depend on.
  await db.raw('vacuum analyze places, place_names');
}
