export function up(db) {
  return db.raw(`
    create table accounts (
      user_id uuid primary key references users,
      balance numeric(12, 2) not null default 0,
      held numeric(12, 2) not null default 0 check (held >= 0),
      -- Net of reversals, so that balance = earned - spent.
      earned numeric(12, 2) not null default 0,
      spent numeric(12, 2) not null default 0,
      entry_count integer not null default 0,
      constraint balance_floor check (balance - held >= -5)
    ) with (fillfactor = 80);

    -- One row for each side of a transaction, numbered per account in commit order.
    create table ledger_entries (
      user_id uuid not null,
      entry_number integer not null,
      transaction_id uuid not null,
      hours numeric(6, 2) not null,
      balance_after numeric(12, 2) not null,
      counterpart_id uuid not null,
      post_id uuid,
      kind text not null,
      type text not null check (type in ('payment', 'refund', 'correction')),
      created_at timestamptz(3) not null,
      -- Covering, so that a page of one account's entries is read from adjacent index rows.
      primary key (user_id, entry_number)
        include (transaction_id, hours, balance_after, counterpart_id, post_id, kind, type, created_at)
    );
    create trigger append_only before update or delete or truncate on ledger_entries
      for each statement execute function reject_modification();

    -- The part of a payment that its recipient cannot spend yet.
    create table holds (
      transaction_id uuid primary key references transactions,
      user_id uuid not null references users,
      hours numeric(6, 2) not null check (hours >= 0)
    );

    create function open_account() returns trigger language plpgsql as $$
    begin
      insert into accounts (user_id) values (new.id);
      return null;
    end $$;

    create trigger open_account after insert on users
      for each row execute function open_account();
  `);
}

export function down(db) {
  return db.raw('drop table holds, ledger_entries, accounts; drop function open_account cascade');
}
