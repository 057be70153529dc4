export function up(db) {
  return db.raw(`
    create function check_reversal(reversal transactions) returns void language plpgsql as $$
    declare
      original transactions;
    begin
      select * into original from transactions where id = reversal.reverses_id;
      if original.reverses_id is not null
        or original.from_user_id <> reversal.to_user_id
        or original.to_user_id <> reversal.from_user_id then
        raise check_violation using constraint = 'reversal_mirrors_payment',
          message = 'reverses_id must name a payment between the same accounts, in the opposite direction';
      end if;
      if (select sum(hours) from transactions where reverses_id = original.id) > original.hours then
        raise check_violation using constraint = 'reversals_within_payment',
          message = 'the sum of reversals exceeds the hours of the payment';
      end if;
    end $$;

    create function apply_transaction() returns trigger language plpgsql as $$
    declare
      is_reversal boolean := new.reverses_id is not null;
      released_hours numeric := 0;
      held_hours numeric := 0;
    begin
      -- FOR UPDATE would deadlock with foreign-key locks, even in this order.
      perform from accounts where user_id in (new.from_user_id, new.to_user_id)
        order by user_id for no key update;

      if is_reversal then
        perform check_reversal(new);
        update holds set hours = hours - new.hours where transaction_id = new.reverses_id;
        if found then released_hours := new.hours; end if;
      elsif new.is_held then
        insert into holds values (new.id, new.to_user_id, new.hours);
        held_hours := new.hours;
      end if;

      with payer as (
        update accounts set
          balance = balance - new.hours,
          held = held - released_hours,
          earned = earned - case when is_reversal then new.hours else 0 end,
          spent = spent + case when is_reversal then 0 else new.hours end,
          entry_count = entry_count + 1
        where user_id = new.from_user_id
        returning user_id, entry_count, -new.hours as hours, balance
      ), recipient as (
        update accounts set
          balance = balance + new.hours,
          held = held + held_hours,
          earned = earned + case when is_reversal then 0 else new.hours end,
          spent = spent - case when is_reversal then new.hours else 0 end,
          entry_count = entry_count + 1
        where user_id = new.to_user_id
        returning user_id, entry_count, new.hours as hours, balance
      )
      insert into ledger_entries (
        user_id, entry_number, hours, balance_after, counterpart_id,
        transaction_id, post_id, kind, type, created_at
      )
      select sides.*, new.id, new.post_id, new.kind, new.type, new.created_at
      from (
        select *, new.to_user_id from payer union all select *, new.from_user_id from recipient
      ) sides;
      return null;
    end $$;

    -- AFTER, because a BEFORE trigger also fires for a row that ON CONFLICT then discards.
    create trigger apply_transaction after insert on transactions
      for each row execute function apply_transaction();
  `);
}

export function down(db) {
  return db.raw('drop function apply_transaction, check_reversal cascade');
}
