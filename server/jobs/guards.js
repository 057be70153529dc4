import { AppError } from '@manita/rules/errors.js';
import { prepareStatement } from '../db/prepareStatement.js';

export function buildHasOverdueJobSql(userIdSql) {
  return `exists (
    select from posts overdue
    where overdue.author_id = ${userIdSql} and overdue.is_overdue)`;
}

const selectHasOverdueJob = prepareStatement(
  `select ${buildHasOverdueJobSql(':userId')} as has_overdue_job`,
);

export async function hasOverdueJob({ db }, userId) {
  const [row] = await selectHasOverdueJob(db, { userId });
  return row.hasOverdueJob;
}

export async function requireNoOverdueJob(context, userId) {
  if (await hasOverdueJob(context, userId)) throw new AppError('payment_overdue');
}
