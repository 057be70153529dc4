export function up(db) {
  return db.raw(`
    create table places (
      id integer primary key,
      name text not null,
      region text not null,
      country_code text not null,
      area_text text not null,
      lat double precision not null,
      lng double precision not null,
      population integer not null
    );
    create index on places (lat, lng);

    create table place_names (
      -- The C collation makes a prefix a contiguous index range.
      search_name text collate "C" not null,
      place_id integer not null,
      score real not null
    );
    create index on place_names (search_name) include (place_id, score);
  `);
}

export function down(db) {
  return db.raw('drop table place_names, places');
}
