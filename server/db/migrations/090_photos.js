export function up(db) {
  return db.raw(`
    create table photos (
      id uuid primary key default gen_random_uuid(),
      owner_id uuid not null references users,
      jpeg bytea not null,
      is_attached boolean not null default false,
      created_at timestamptz(3) not null
    );
    -- JPEG data does not compress further.
    alter table photos alter jpeg set storage external;
    create index on photos (owner_id);
    create index on photos (created_at) where not is_attached;
  `);
}

export function down(db) {
  return db.raw('drop table photos');
}
