import { foldText } from '@manita/rules/text.js';

/** Returns one LIKE pattern per word of `q`. Folding removes the wildcards `%` and `_`. */
export function buildSearchPatterns(q) {
  if (!q) return [];
  const foldedQuery = foldText(q);
  // A query of punctuation alone matches nothing: no `searchText` equals a single space.
  return foldedQuery ? foldedQuery.split(' ').map((word) => `%${word}%`) : [' '];
}

/** Knex modifier that keeps the rows whose `searchText` column contains every word of `q`. */
export function whereSearchMatches(query, searchTextColumn, q) {
  if (q) query.whereRaw('?? like all (?::text[])', [searchTextColumn, buildSearchPatterns(q)]);
}
