/** Returns the SQL for the error code that forbids `:actorId` to message a user, or null. */
export function buildChatRefusalSql(otherIdSql) {
  const pairsSql = `((:actorId, ${otherIdSql}), (${otherIdSql}, :actorId))`;
  return `case
    when exists (select from blocks where (blocker_id, blocked_id) in ${pairsSql}) then 'blocked'
    when exists (
      select from memberships own join memberships other using (community_id)
      where own.user_id = :actorId and own.status = 'active'
        and other.user_id = ${otherIdSql} and other.status = 'active'
    ) then null
    when exists (
      select from friendships where (requester_id, addressee_id) in ${pairsSql} and status = 'accepted'
    ) then null
    else 'chat_not_allowed'
  end`;
}
