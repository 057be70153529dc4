import { foldText } from '@manita/rules/text.js';
import { prepareStatement } from '../db/prepareStatement.js';

// A whole name outranks a prefix of a place 30 times larger.
const EXACT_MATCH_SCORE = 1.5;
const MAX_CANDIDATE_COUNT = 300;
const MAX_CODE_POINT = '\u{10ffff}';

// Words that start the optional part of a name, as in "Zahara de la Sierra".
const NAME_SUFFIX = /^(de|del|da|do|di|en|on|upon|by|sur|am|an|im)( |$)/;

const selectByName = prepareStatement(`
  select name, region, country_code, lat, lng, population,
    area_text like all (:areaPrefixPatterns::text[]) as is_in_area
  from (
    select place_id, max(score) as score
    from (
      select place_id, score + (search_name = :name)::integer * ${EXACT_MATCH_SCORE}::real as score
      from place_names
      where search_name between :name and :lastName
      order by 2 desc, place_id
      limit ${MAX_CANDIDATE_COUNT}
    ) matching_names
    group by place_id
  ) candidates
  join places on places.id = place_id
  order by area_text like all (:areaWordPatterns::text[]) desc, is_in_area desc, score desc, id
  limit :limit`);

function findByName(db, { name, area, isPrefix, limit }) {
  const areaWords = area.split(' ').filter(Boolean);
  return selectByName(db, {
    name,
    lastName: isPrefix ? name + MAX_CODE_POINT : name,
    areaWordPatterns: areaWords.map((word) => `% ${word} %`),
    areaPrefixPatterns: areaWords.map((word) => `% ${word}%`),
    limit,
  });
}

/** Reads the last words as an area ("Springfield IL") or as a suffix that the data omits. */
async function findByShorterName(db, { name, area, limit }) {
  const words = name.split(' ');
  for (let wordCount = Math.min(words.length - 1, 5); wordCount > 0; wordCount -= 1) {
    const shorterName = words.slice(0, wordCount).join(' ');
    const remainder = words.slice(wordCount).join(' ');
    const places = await findByName(db, { name: shorterName, area: area || remainder, limit });
    const matches = NAME_SUFFIX.test(remainder) ? places : places.filter((place) => place.isInArea);
    if (matches.length > 0) return matches;
  }
  return [];
}

/** Returns the best matches for a typed name. Text after a comma names a region or country. */
export async function searchPlaces(db, { q, limit }) {
  const [name, ...areaParts] = q.split(/[,(]/).map(foldText);
  if (!name) return [];

  const search = { name, area: areaParts.join(' '), limit };
  const places = await findByName(db, { ...search, isPrefix: name.length > 1 });
  return places.length > 0 ? places : findByShorterName(db, search);
}
