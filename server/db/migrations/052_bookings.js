export function up(db) {
  return db.raw(`
    create table bookings (
      id uuid primary key default gen_random_uuid(),
      -- The payment's cause. Not id, which a client chooses and could set to the id of a job.
      cause_id uuid not null default gen_random_uuid(),
      post_id uuid not null references posts,
      user_id uuid not null references users,
      status text not null default 'booked' check (status in ('booked', 'cancelled', 'attended')),
      created_at timestamptz(3) not null
    );
    create unique index on bookings (user_id, post_id) where status <> 'cancelled';
    create index on bookings (post_id, created_at, id);
  `);
}

export function down(db) {
  return db.raw('drop table bookings');
}
