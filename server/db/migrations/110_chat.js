export function up(db) {
  return db.raw(`
    create table conversations (
      id uuid primary key default gen_random_uuid(),
      first_user_id uuid not null references users,
      second_user_id uuid not null references users,
      last_message_at timestamptz(3),
      unique (first_user_id, second_user_id),
      check (first_user_id < second_user_id)
    );
    create index on conversations (second_user_id);

    create table messages (
      id uuid primary key,
      sequence_number bigint generated always as identity,
      conversation_id uuid not null references conversations,
      sender_id uuid not null,
      recipient_id uuid not null,
      body text not null,
      sent_at timestamptz(3) not null,
      read_at timestamptz(3)
    );
    create index on messages (conversation_id, sequence_number);
    create index on messages (recipient_id, conversation_id) where read_at is null;
  `);
}

export function down(db) {
  return db.raw('drop table messages, conversations');
}
