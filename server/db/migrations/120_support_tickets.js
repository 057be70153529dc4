export function up(db) {
  return db.raw(`
    create table support_tickets (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      subject text not null,
      body text not null,
      status text not null default 'open' check (status in ('open', 'closed')),
      reported_post_id uuid references posts,
      reported_user_id uuid references users,
      answer text,
      answered_at timestamptz(3),
      created_at timestamptz(3) not null
    );
    create index on support_tickets (user_id, created_at, id);
  `);
}

export function down(db) {
  return db.raw('drop table support_tickets');
}
