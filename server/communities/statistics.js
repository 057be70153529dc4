import { range, sumBy } from 'es-toolkit';
import { prepareStatement } from '../db/prepareStatement.js';
import { requireAdmin } from './guards.js';

const CHART_MONTH_COUNT = 6;

// A reversal counts against the month of its payment. A fully reversed payment is no exchange.
const selectMonthlyTotals = prepareStatement(`
  select to_char(paid_at at time zone 'UTC', 'YYYY-MM') as month,
    count(*) as exchange_count, sum(net_hours) as hours
  from (
    select min(created_at) as paid_at,
      sum(case when reverses_id is null then hours else -hours end) as net_hours
    from transactions where community_id = :communityId
    group by coalesce(reverses_id, id)
  ) payments
  where net_hours > 0
  group by 1`);

function listRecentMonths(now) {
  return range(1 - CHART_MONTH_COUNT, 1).map((monthOffset) => {
    const firstDay = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + monthOffset));
    return firstDay.toISOString().slice(0, 'YYYY-MM'.length);
  });
}

export async function getStatistics(context, { actorId, communityId }) {
  const { db, clock } = context;
  await requireAdmin(context, { communityId, userId: actorId });

  const { memberCount } = await db('communities').where({ id: communityId }).first('memberCount');
  const totals = await selectMonthlyTotals(db, { communityId });
  return {
    memberCount,
    exchangeCount: sumBy(totals, (total) => total.exchangeCount),
    totalHours: sumBy(totals, (total) => total.hours),
    hoursByMonth: listRecentMonths(clock.now()).map((month) => ({
      month,
      hours: totals.find((total) => total.month === month)?.hours ?? 0,
    })),
  };
}
