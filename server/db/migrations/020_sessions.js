export function up(db) {
  return db.raw(`
    create table sessions (
      token_hash text collate "C" primary key,
      user_id uuid not null references users,
      last_used_at timestamptz(3) not null
    );
    create index on sessions (user_id);
    create index on sessions (last_used_at);
  `);
}

export function down(db) {
  return db.raw('drop table sessions');
}
