import { getSkillKey } from '@manita/rules/skills.js';
import { READ_ACCESS_SQL, requireReadAccess } from '../communities/guards.js';
import { buildPage, MIN_ID } from '../db/pagination.js';
import { prepareStatement } from '../db/prepareStatement.js';
import { buildSearchPatterns } from '../db/search.js';
import { POST_SUMMARY_SQL } from './postSql.js';

const FIRST_PAGE_CURSOR = [true, 'infinity', MIN_ID];

/** Matching and other posts are read separately, so that each is one ordered index range. */
function buildSectionSql({ isSkillMatch, kindCondition }) {
  return `(
    select *, ${isSkillMatch} as is_skill_match from posts
    where community_id = :communityId and is_listed and ${kindCondition}
      and ${isSkillMatch ? 'cardinality(own_keys) > 0 and' : 'not'} skill_keys && own_keys
      and skill_keys @> :skillKeys::text[]
      and search_text like all (:searchPatterns::text[])
      and (created_at, id) < (:${isSkillMatch ? 'matchesBefore' : 'othersBefore'}, :beforeId)
    order by created_at desc, id desc
    limit :limit
  )`;
}

function prepareBoardStatement(kindCondition) {
  return prepareStatement(`
    select join_mode, is_member, (
      select coalesce(json_agg(page), '[]') from (
        select ${POST_SUMMARY_SQL}, is_skill_match as "isSkillMatch",
          case when is_member then place_text end as "placeText"
        from (
          ${buildSectionSql({ isSkillMatch: true, kindCondition })}
          union all
          ${buildSectionSql({ isSkillMatch: false, kindCondition })}
          order by is_skill_match desc, created_at desc, id desc
          limit :limit
        ) posts
      ) page
    ) as posts
    from (${READ_ACCESS_SQL} limit 1) access,
      (select skill_keys as own_keys from users where id = :actorId) viewer`);
}

const selectOneKind = prepareBoardStatement('kind = :kind');
const selectAllKinds = prepareBoardStatement('true');

/** Lists a community's live posts: those that match the caller's skills first, then newest. */
export async function listBoard({ db }, { actorId, communityId, kind, q, skill, cursor, limit }) {
  const [isInMatches, beforeTime, beforeId] = cursor ?? FIRST_PAGE_CURSOR;
  const selectBoard = kind ? selectOneKind : selectAllKinds;
  const [board] = await selectBoard(db, {
    actorId,
    communityId,
    kind,
    skillKeys: skill ? [getSkillKey(skill)] : [],
    searchPatterns: buildSearchPatterns(q),
    matchesBefore: isInMatches ? beforeTime : '-infinity',
    othersBefore: isInMatches ? 'infinity' : beforeTime,
    beforeId,
    limit: limit + 1,
  });
  requireReadAccess(board);
  return buildPage(board.posts, limit, (post) => [post.isSkillMatch, post.createdAt, post.id]);
}
