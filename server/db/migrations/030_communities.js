export function up(db) {
  return db.raw(`
    create table communities (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      description text not null default '',
      center_lat double precision not null,
      center_lng double precision not null,
      radius_km integer not null,
      town text,
      join_mode text not null check (join_mode in ('open', 'approval')),
      created_by uuid not null references users,
      member_count integer not null default 0 check (member_count >= 0),
      created_at timestamptz(3) not null,
      has_invited boolean not null default false,
      closed_at timestamptz(3)
    );
    create index on communities (center_lat, center_lng) include (radius_km, id)
      where closed_at is null;
  `);
}

export function down(db) {
  return db.raw('drop table communities');
}
