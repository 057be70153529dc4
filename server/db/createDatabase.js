import { fileURLToPath } from 'node:url';
import { camelCase, memoize, snakeCase } from 'es-toolkit';
import knex from 'knex';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

// pg returns these types as strings. Quarter-hours and row counts are exact as numbers.
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const toColumnName = memoize((identifier) => (identifier === '*' ? '*' : snakeCase(identifier)));
const toPropertyName = memoize(camelCase);

function toCamelCaseRow(row) {
  // `pluck` yields column values, not rows.
  if (row?.constructor !== Object) return row;
  const camelCaseRow = {};
  for (const columnName in row) camelCaseRow[toPropertyName(columnName)] = row[columnName];
  return camelCaseRow;
}

function toCamelCaseResult(result) {
  if (Array.isArray(result)) return result.map(toCamelCaseRow);
  if (result instanceof pg.Result) return { rows: result.rows.map(toCamelCaseRow) };
  return toCamelCaseRow(result);
}

/**
 * Opens a pool. Identifiers are camelCase in the query builder and in rows. They are snake_case in
 * SQL text and in `pluck`, which Knex applies before the conversion.
 */
export function createDatabase({ databaseUrl, poolSize = 10, logger }) {
  return knex({
    client: 'pg',
    connection: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
    pool: { min: 0, max: poolSize },
    acquireConnectionTimeout: CONNECTION_TIMEOUT_MS,
    migrations: { directory: fileURLToPath(new URL('migrations', import.meta.url)) },
    // Bindings hold members' text, which must not reach error messages and logs.
    compileSqlOnError: false,
    log: logger && { warn: (text) => logger.warn(text), error: (text) => logger.error(text) },
    wrapIdentifier: (identifier, quoteIdentifier) => quoteIdentifier(toColumnName(identifier)),
    postProcessResponse: toCamelCaseResult,
  });
}
