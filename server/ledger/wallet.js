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
const selectWallet = prepareStatement(`
  select balance, held, entries.*
  from accounts
  left join lateral (
    select transaction_id as id, entry_number, hours, balance_after, kind, type,
      ${buildIsoTimestampSql('created_at')} as created_at,
      ${buildPersonSql('counterpart_id')} as counterpart,
      ${buildPostReferenceSql('post_id')} as post
    from ledger_entries
    where user_id = accounts.user_id and entry_number < :beforeEntryNumber and hours * :sign >= 0
    order by entry_number desc
    limit :limit
  ) entries on true
  where user_id = :actorId`);

const selectChartPoints = prepareStatement(`
  select ${buildIsoTimestampSql('created_at')} as created_at, balance_after as balance
  from ledger_entries
  where user_id = :actorId and entry_number = any (:entryNumbers)
  order by entry_number`);

export async function getWallet({ db }, { actorId, direction = 'all', cursor, limit }) {
  const [beforeEntryNumber] = cursor ?? [MAX_ENTRY_NUMBER];
  const sign = SIGNS_BY_DIRECTION[direction];
  const rows = await selectWallet(db, { actorId, beforeEntryNumber, sign, limit: limit + 1 });

  const entries = rows.filter((row) => row.id).map(({ balance, held, ...entry }) => entry);
  const page = buildPage(entries, limit, (entry) => [entry.entryNumber]);
  return { balance: rows[0].balance, held: rows[0].held, ...page };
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
