import { buildIsoTimestampSql } from '../db/timestampSql.js';
import { buildPersonSql } from '../members/personSql.js';

/** What anyone who can read the board may see. The aliases are JSON keys, hence camelCase. */
export const POST_SUMMARY_SQL = `
  posts.id, posts.community_id as "communityId", author_id as "authorId", kind, posts.status, title,
  posts.description, skills, est_hours as "estHours", credits, category, capacity,
  booked_count as "bookedCount", item_mode as "itemMode", photos,
  ${buildIsoTimestampSql('starts_at')} as "startsAt",
  ${buildIsoTimestampSql('ends_at')} as "endsAt",
  ${buildIsoTimestampSql('posts.created_at')} as "createdAt",
  ${buildPersonSql('author_id')} as author`;

/** Returns the SQL for a post's `{ id, title }`, or null for no id. */
export function buildPostReferenceSql(postIdSql) {
  return `(select json_build_object('id', id, 'title', title) from posts where id = ${postIdSql})`;
}
