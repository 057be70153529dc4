import { z } from 'zod';
import { SKILL_CATALOG } from './skillCatalog.js';
import { createTextSchema, foldText } from './text.js';

const SKILL_LIMITS = { min: 1, max: 40 };
export const MAX_SKILL_COUNT = 20;

function listCatalogNames({ en, es, synonyms = [] }) {
  return [en, es, ...synonyms];
}

const catalogByKey = new Map(Object.entries(SKILL_CATALOG));
const keysByFoldedName = new Map(
  Object.entries(SKILL_CATALOG).flatMap(([key, entry]) =>
    listCatalogNames(entry).map((name) => [foldText(name), key]),
  ),
);

/** Returns the value by which skills match: "gardening" and "Jardinería" share one key. */
export function getSkillKey(skill) {
  // Folding drops symbols, which are all that distinguishes C, C++ and C#.
  const foldedName = foldText(skill) + /[+#]*$/.exec(skill)[0] || skill;
  return keysByFoldedName.get(foldedName) ?? foldedName;
}

/** Returns a catalogued skill's name in `language`, and a free tag as it was typed. */
export function getSkillLabel(skill, language) {
  return catalogByKey.get(getSkillKey(skill))?.[language] ?? skill;
}

export function findMatchingSkills(skills, otherSkills) {
  const otherKeys = new Set(otherSkills.map(getSkillKey));
  return skills.filter((skill) => otherKeys.has(getSkillKey(skill)));
}

export function removeDuplicateSkills(skills) {
  const keys = skills.map(getSkillKey);
  return skills.filter((_skill, index) => keys.indexOf(keys[index]) === index);
}

/** Builds the `searchText` column: `texts` and each skill's name in every language, folded. */
export function buildSearchText(texts, skills) {
  const skillNames = skills.flatMap((skill) => {
    const entry = catalogByKey.get(getSkillKey(skill));
    return entry ? listCatalogNames(entry) : [skill];
  });
  return foldText([...texts, ...skillNames].join(' '));
}

export const skillsSchema = z
  .array(createTextSchema(SKILL_LIMITS))
  .max(MAX_SKILL_COUNT)
  .transform(removeDuplicateSkills);
