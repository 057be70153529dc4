import { buildIsoTimestampSql } from '../db/timestampSql.js';
import { buildPersonSql } from '../members/personSql.js';

/** The columns of `posts` that anyone who can read the board may see. */
export const POST_SUMMARY_SQL = `
  posts.id, posts.community_id, author_id, kind, posts.status, title, posts.description, skills,
  est_hours, credits, category, capacity, booked_count, item_mode, photos,
  ${buildIsoTimestampSql('starts_at')} as starts_at,
  ${buildIsoTimestampSql('ends_at')} as ends_at,
  ${buildIsoTimestampSql('posts.created_at')} as created_at,
  ${buildPersonSql('author_id')} as author`;

/** Returns the SQL for a post's `{ id, title }`, or null for no id. */
export function buildPostReferenceSql(postIdSql) {
  return `(select json_build_object('id', id, 'title', title) from posts where id = ${postIdSql})`;
}
