import { prepareStatement } from '../db/prepareStatement.js';

/** Sums unpaid jobs that have a helper: the hours owed once done, and the estimate before. */
function buildCommittedHoursSql(userColumn) {
  return `(
    select coalesce(sum(coalesce(owed_hours, est_hours)), 0) from posts
    where ${userColumn} = user_id and closed_at is null and helper_id is not null
      and id is distinct from :excludedPostId)`;
}

const selectAccount = prepareStatement(`
  select balance, held, earned, spent, entry_count,
    ${buildCommittedHoursSql('author_id')} as promised,
    ${buildCommittedHoursSql('helper_id')} as awaited
  from accounts where user_id = :userId`);

/** Returns an account with the hours that its owner has `promised` to others and has `awaited`. */
export async function getAccountWithCommitments({ db }, { userId, excludedPostId = null }) {
  const [account] = await selectAccount(db, { userId, excludedPostId });
  return account;
}
