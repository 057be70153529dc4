import { BALANCE_FLOOR } from '@manita/rules/hours.js';

const MAX_VIOLATIONS_PER_CHECK = 20;

/** Each query selects the rows that violate its invariant. */
const CHECKS = [
  {
    name: 'zero_sum',
    description: 'All balances sum to zero',
    sql: 'select sum(balance) as total from accounts having sum(balance) <> 0',
  },
  {
    name: 'floor',
    description: `No account is under ${BALANCE_FLOOR}`,
    sql: `
      select user_id, accounts.balance, held from accounts join balances using (user_id)
      where least(accounts.balance, balances.balance) - held < ${BALANCE_FLOOR}`,
  },
  {
    name: 'balance_view',
    description: 'Every account equals the balances view',
    sql: `
      select user_id, accounts.balance, balances.balance as expected
      from balances left join accounts using (user_id)
      where accounts.balance is distinct from balances.balance`,
  },
  {
    name: 'job_payments',
    description: 'Every completed job has exactly one payment, and no other job has any',
    sql: `
      select posts.id as post_id, status, count(transactions.id) as payment_count
      from posts left join transactions on post_id = posts.id and reverses_id is null
      where posts.kind = 'job'
      group by posts.id
      having count(transactions.id) <> (status = 'completed')::integer
        or bool_or((hours, from_user_id, to_user_id) <> (paid_hours, author_id, helper_id))`,
  },
  {
    name: 'sale_payments',
    description: 'Every priced booking and received item has its payment',
    sql: `
      select causes.id as cause_id, price, hours
      from (
        select cause_id as id, credits as price from bookings join posts on posts.id = post_id
        union all
        select id, coalesce(paid_hours, 0) from posts where kind = 'item'
      ) causes
      left join transactions on cause_id = causes.id
      where price <> coalesce(hours, 0)`,
  },
  {
    name: 'reversals',
    description: 'No payment is over-reversed, and cancelled experiences are fully refunded',
    sql: `
      select payments.id as transaction_id, payments.hours, reversed_hours
      from transactions payments
      left join (
        select reverses_id as id, sum(hours) as reversed_hours from transactions
        where reverses_id is not null group by reverses_id
      ) reversals using (id)
      left join posts
        on posts.id = post_id and posts.kind = 'experience' and posts.status = 'cancelled'
      where reverses_id is null and (reversed_hours > hours
        or posts.id is not null and reversed_hours is distinct from hours)`,
  },
  {
    name: 'holds',
    description: 'Held hours equal the payments for experiences that have not ended',
    sql: `
      select user_id, held, coalesce(expected, 0) as expected
      from accounts left join (
        select author_id as user_id,
          sum(case when reverses_id is null then hours else -hours end) as expected
        from posts join transactions on post_id = posts.id
        where posts.kind = 'experience' and closed_at is null
        group by author_id
      ) upcoming using (user_id)
      where held <> coalesce(expected, 0)`,
  },
  {
    name: 'wallet_entries',
    description: "Every wallet's entries add up to its balance",
    sql: `
      select user_id, balance, total
      from accounts left join (
        select user_id, sum(hours) as total, count(*) as row_count from ledger_entries group by user_id
      ) entries using (user_id)
      where (balance, entry_count) <> (coalesce(total, 0), coalesce(row_count, 0))`,
  },
];

/** Runs every check on one snapshot, so that it is safe while payments continue. */
export function auditLedger(db) {
  async function runChecks(transaction) {
    const results = [];
    for (const { name, description, sql } of CHECKS) {
      // A plain LIMIT would make the planner expect early matches and pick quadratic joins.
      const { rows } = await transaction.raw(`
        with violations as materialized (${sql})
        select * from violations limit ${MAX_VIOLATIONS_PER_CHECK}`);
      results.push({ name, description, violations: rows });
    }
    return results;
  }

  return db.transaction(runChecks, { isolationLevel: 'repeatable read', readOnly: true });
}
