import { canReadCommunity } from '@manita/rules/communities.js';
import { AppError } from '@manita/rules/errors.js';
import { buildIsoTimestampSql } from '../db/timestampSql.js';
import { buildPersonSql } from '../members/personSql.js';
import { POST_SUMMARY_SQL } from './postSql.js';

const IS_PARTY_SQL = 'coalesce(:actorId in (author_id, helper_id, reserved_for_id), false)';

const PUBLIC_FIELDS_SQL = `
  select ${POST_SUMMARY_SQL},
    removed_at is not null as "isRemoved",
    case when role is not null or author_id = :actorId then place_text end as "placeText",
    json_build_object('id', communities.id, 'name', name, 'joinMode', join_mode) as community,
    json_build_object(
      'isMember', role is not null,
      'isAdmin', role is not distinct from 'admin',
      'isParty', ${IS_PARTY_SQL},
      'isInvited', invited_user_id is not distinct from :actorId,
      'applicationState', (select state from job_assignments
        where author_id <> :actorId and post_id = posts.id and job_assignments.helper_id = :actorId),
      'bookingStatus', (select bookings.status from bookings
        where kind = 'experience' and post_id = posts.id and bookings.user_id = :actorId
          and bookings.status <> 'cancelled')
    ) as viewer`;

const RESTRICTED_FIELDS_SQL = `json_build_object(
  'helperId', helper_id,
  'helper', ${buildPersonSql('helper_id')},
  'invitedUser', ${buildPersonSql('invited_user_id')},
  'reservedForId', reserved_for_id,
  'reservedFor', ${buildPersonSql('reserved_for_id')},
  'assignedAt', ${buildIsoTimestampSql('assigned_at')},
  'actualHours', actual_hours,
  'owedHours', owed_hours,
  'paidHours', paid_hours,
  'doneAt', ${buildIsoTimestampSql('done_at')},
  'autoConfirmAt', ${buildIsoTimestampSql('auto_confirm_at')},
  'isOverdue', is_overdue,
  'closedAt', ${buildIsoTimestampSql('posts.closed_at')},
  'dispute', case when disputed_at is not null then json_build_object(
    'reason', dispute_reason,
    'hours', dispute_hours,
    'createdAt', ${buildIsoTimestampSql('disputed_at')},
    'answer', dispute_answer,
    'answeredAt', ${buildIsoTimestampSql('answered_at')}) end,
  'ruling', case when ruled_at is not null then json_build_object(
    'hours', awarded_hours,
    'note', ruling_note,
    'author', ${buildPersonSql('ruled_by_id')},
    'createdAt', ${buildIsoTimestampSql('ruled_at')}) end,
  'transactionId', (select id from transactions where cause_id = posts.id))`;

/** Returns the SQL that selects the rows of `postsRelation` as `toPostView` takes them. */
export function buildPostViewSql(postsRelation) {
  return `
  select (select to_json(fields) from (${PUBLIC_FIELDS_SQL}) fields) as public_fields,
    case when ${IS_PARTY_SQL} or role = 'admin' then ${RESTRICTED_FIELDS_SQL} end as restricted_fields
  from ${postsRelation} posts
  join communities on communities.id = posts.community_id
  left join memberships on memberships.community_id = posts.community_id
    and memberships.user_id = :actorId and memberships.status = 'active'`;
}

/** Checks that the viewer may read the post. Its parties and guests always can. */
export function toPostView({ publicFields: post, restrictedFields }) {
  const { isMember, isAdmin, isParty, bookingStatus } = post.viewer;
  if (!isParty && !isAdmin && !bookingStatus) {
    const { joinMode } = post.community;
    if (!canReadCommunity({ joinMode, isMember })) throw new AppError('membership_required');
    if (post.isRemoved) throw new AppError('not_found');
  }
  return Object.assign(post, restrictedFields);
}
