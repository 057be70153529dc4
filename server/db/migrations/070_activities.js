export function up(db) {
  return db.raw(`
    -- No foreign keys: the referenced rows are never deleted, and the checks would slow each payment.
    create table activities (
      id bigint generated always as identity,
      user_id uuid not null,
      type text not null,
      actor_id uuid,
      community_id uuid,
      post_id uuid,
      hours numeric(6, 2),
      is_seen boolean not null default false,
      created_at timestamptz(3) not null,
      primary key (user_id, id)
    );
  `);
}

export function down(db) {
  return db.raw('drop table activities');
}
