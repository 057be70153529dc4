/** Returns the SQL for the public `{ id, displayName, photoUrl }` of a user, or null for no id. */
export function buildPersonSql(userIdSql) {
  return `(
    select json_build_object('id', person.id, 'displayName', display_name, 'photoUrl', photo_url)
    from users person where person.id = ${userIdSql})`;
}

export function buildCompletedJobCountSql(userIdSql) {
  return `(select count(*) from posts where posts.helper_id = ${userIdSql} and status = 'completed')`;
}
