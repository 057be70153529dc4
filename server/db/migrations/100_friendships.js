export function up(db) {
  return db.raw(`
    create table friendships (
      requester_id uuid not null references users,
      addressee_id uuid not null references users,
      status text not null default 'pending' check (status in ('pending', 'accepted', 'declined')),
      created_at timestamptz(3) not null,
      primary key (requester_id, addressee_id),
      check (requester_id <> addressee_id)
    );
    create index on friendships (addressee_id);
    create unique index on friendships
      (least(requester_id, addressee_id), greatest(requester_id, addressee_id));
  `);
}

export function down(db) {
  return db.raw('drop table friendships');
}
