import { getSpendableHours } from '@manita/rules/hours.js';
import { range } from 'es-toolkit';
import { buildPage } from '../db/pagination.js';
import { prepareStatement } from '../db/prepareStatement.js';
import { buildIsoTimestampSql } from '../db/timestampSql.js';
import { getAccountWithCommitments } from '../jobs/committedHours.js';
import { buildPersonSql } from '../members/personSql.js';
import { buildPostReferenceSql } from '../posts/postSql.js';

export const MAX_ENTRY_NUMBER = 2 ** 31 - 1;
const MAX_CHART_POINT_COUNT = 40;
const SIGNS_BY_DIRECTION = { all: 0, earned: 1, spent: -1 };

// One statement, so that the balance and the entries come from the same snapshot.
// A reversal is listed under the direction of its payment, as it is in the account's totals.
const selectWallet = prepareStatement(`
  select balance, held, (
    select coalesce(json_agg(page), '[]') from (
      select transaction_id as id, entry_number as "entryNumber", hours, kind, type,
        balance_after as "balanceAfter",
        ${buildIsoTimestampSql('created_at')} as "createdAt",
        ${buildPersonSql('counterpart_id')} as counterpart,
        ${buildPostReferenceSql('post_id')} as post
      from ledger_entries
      where user_id = accounts.user_id and entry_number < :beforeEntryNumber
        and case type when 'payment' then hours else -hours end * :sign >= 0
      order by entry_number desc
      limit :limit
    ) page
  ) as entries
  from accounts where user_id = :actorId`);

const selectChartPoints = prepareStatement(`
  select ${buildIsoTimestampSql('created_at')} as created_at, balance_after as balance
  from ledger_entries
  where user_id = :actorId and entry_number = any (:entryNumbers)
  order by entry_number`);

export async function getWallet({ db }, { actorId, direction = 'all', cursor, limit }) {
  const [beforeEntryNumber] = cursor ?? [MAX_ENTRY_NUMBER];
  const sign = SIGNS_BY_DIRECTION[direction];
  const parameters = { actorId, beforeEntryNumber, sign, limit: limit + 1 };
  const [{ balance, held, entries }] = await selectWallet(db, parameters);
  return { balance, held, ...buildPage(entries, limit, (entry) => [entry.entryNumber]) };
}

/** Returns evenly spaced entry numbers that include the first and the last. */
function sampleEntryNumbers(entryCount) {
  if (entryCount <= MAX_CHART_POINT_COUNT) return range(1, entryCount + 1);
  const step = (entryCount - 1) / (MAX_CHART_POINT_COUNT - 1);
  return range(MAX_CHART_POINT_COUNT).map((index) => 1 + Math.round(index * step));
}

export async function getWalletSummary(context, { actorId }) {
  const account = await getAccountWithCommitments(context, { userId: actorId });
  const entryNumbers = sampleEntryNumbers(account.entryCount);
  const history = await selectChartPoints(context.db, { actorId, entryNumbers });
  return { ...account, spendable: getSpendableHours(account), history };
}
