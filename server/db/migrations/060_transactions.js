export function up(db) {
  return db.raw(`
    create table transactions (
      id uuid primary key default gen_random_uuid(),
      from_user_id uuid not null references users,
      to_user_id uuid not null references users,
      hours numeric(6, 2) not null,
      kind text not null check (kind in ('job', 'experience', 'item')),
      post_id uuid references posts,
      -- The post's community, copied so that its payments can be listed from one index.
      community_id uuid,
      -- The job, booking or item that a payment is for. Null on a reversal.
      cause_id uuid unique,
      reverses_id uuid references transactions,
      reason text,
      corrected_by uuid references users,
      type text not null generated always as (
        case
          when reverses_id is null then 'payment'
          when corrected_by is null then 'refund'
          else 'correction'
        end
      ) stored,
      is_held boolean not null default false,
      created_at timestamptz(3) not null,
      constraint no_self_payment check (from_user_id <> to_user_id),
      constraint positive_quarter_hours check (hours > 0 and mod(hours, 0.25) = 0)
    );
    create index on transactions (community_id, created_at, id);
    create index on transactions (reverses_id) where reverses_id is not null;

    create function reject_modification() returns trigger language plpgsql as $$
    begin
      raise exception '% is append-only: % is not allowed', tg_table_name, tg_op;
    end $$;

    create trigger append_only before update or delete or truncate on transactions
      for each statement execute function reject_modification();

    create view balances as
      select users.id as user_id, coalesce(sum(movements.hours), 0) as balance
      from users
      left join (
        select to_user_id as user_id, hours from transactions
        union all
        select from_user_id, -hours from transactions
      ) movements on movements.user_id = users.id
      group by users.id;
  `);
}

export function down(db) {
  return db.raw('drop table transactions cascade; drop function reject_modification');
}
