import { hash } from 'node:crypto';

const NAMED_PARAMETER = /(?<!:):([a-z]\w*)/g;

/**
 * Returns `(db, parameters) => rows` for SQL with `:camelCase` parameters. The statement is named,
 * so each connection plans it once. For hot paths; other queries use the query builder.
 */
export function prepareStatement(sql) {
  const name = hash('sha1', sql);
  // Knex would substitute named parameters on every call.
  const parameterNames = Array.from(sql.matchAll(NAMED_PARAMETER), (match) => match[1]);
  const positionalSql = sql.replace(NAMED_PARAMETER, '?');

  return async function executeStatement(db, parameters) {
    const bindings = parameterNames.map((parameterName) => parameters[parameterName]);
    const { rows } = await db.raw(positionalSql, bindings).options({ name });
    return rows;
  };
}
