export function up(db) {
  return db.raw(`
    create table users (
      id uuid primary key default gen_random_uuid(),
      auth_subject text,
      display_name text not null default '',
      bio text not null default '',
      skills text[] not null default '{}',
      skill_keys text[] not null default '{}',
      search_text text not null default '',
      photo_url text,
      home_lat numeric(5, 3),
      home_lng numeric(6, 3),
      language text not null default 'en' check (language in ('en', 'es')),
      push_token text,
      is_profile_complete boolean not null default false,
      created_at timestamptz(3) not null,
      deleted_at timestamptz(3)
    );
    -- Partial, so that erasing auth_subject takes no lock that conflicts with foreign-key checks.
    create unique index on users (auth_subject) where auth_subject is not null;
  `);
}

export function down(db) {
  return db.raw('drop table users');
}
