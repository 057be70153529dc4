export function up(db) {
  return db.raw(`
    create table blocks (
      blocker_id uuid not null references users,
      blocked_id uuid not null references users,
      created_at timestamptz(3) not null,
      primary key (blocker_id, blocked_id),
      check (blocker_id <> blocked_id)
    );
  `);
}

export function down(db) {
  return db.raw('drop table blocks');
}
