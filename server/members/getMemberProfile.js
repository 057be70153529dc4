import { AppError } from '@manita/rules/errors.js';
import { buildChatRefusalSql } from '../chat/chatRefusalSql.js';
import { prepareStatement } from '../db/prepareStatement.js';
import { buildCompletedJobCountSql } from './personSql.js';

// An approval community shows outsiders only its admins, so a profile must not reveal more.
const selectProfile = prepareStatement(`
  select id, display_name, bio, skills, photo_url, created_at,
    deleted_at is not null as is_deleted,
    ${buildCompletedJobCountSql('users.id')} as completed_jobs_count,
    (select coalesce(json_agg(json_build_object(
        'id', communities.id, 'name', name, 'town', town, 'role', target.role,
        'isShared', viewer.user_id is not null
      ) order by target.joined_at), '[]')
      from memberships target
      join communities on communities.id = target.community_id
      left join memberships viewer on viewer.community_id = target.community_id
        and viewer.user_id = :actorId and viewer.status = 'active'
      where target.user_id = users.id and target.status = 'active'
        and (join_mode = 'open' or target.role = 'admin' or viewer.user_id is not null)
    ) as communities,
    (select case
        when status = 'accepted' then 'accepted'
        when requester_id = :actorId then 'outgoing'
        else 'incoming'
      end
      from friendships
      where (requester_id, addressee_id) in ((:actorId, users.id), (users.id, :actorId))
        and status <> 'declined'
    ) as friendship,
    exists (select from blocks where blocker_id = :actorId and blocked_id = users.id) as is_blocked,
    ${buildChatRefusalSql('users.id')} is null as can_message
  from users where id = :userId`);

export async function getMemberProfile({ db }, { actorId, userId }) {
  const [profile] = await selectProfile(db, { actorId, userId });
  if (!profile) throw new AppError('not_found');
  return profile;
}
