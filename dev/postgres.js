import { userInfo } from 'node:os';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const UNDEFINED_DATABASE = '3D000';
const DUPLICATE_DATABASE_CODES = ['42P04', '23505'];

export function getDevDatabaseUrl() {
  const userName = encodeURIComponent(userInfo().username);
  return process.env.DATABASE_URL || `postgres://${userName}@localhost:5432/manita_dev`;
}

/** Returns the URL of another database on the same server, with the same credentials. */
export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl) {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export async function runStatement(databaseUrl, sql) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await client.query(sql);
  } finally {
    await client.end();
  }
}

function runAdminStatement(databaseUrl, sql) {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}

class DatabaseSetupError extends Error {
  constructor(databaseUrl, cause) {
    super(`Manita could not use PostgreSQL at ${new URL(databaseUrl).host} (${cause.message || cause.code}).
Start PostgreSQL, or set DATABASE_URL to a server and a role that may create databases:

  export DATABASE_URL=postgres://user:password@localhost:5432/manita_dev
`);
  }
}

/** Prints a setup error's instructions without a stack trace. Rethrows any other error. */
export function exitOnSetupError(error) {
  if (!(error instanceof DatabaseSetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}

/** Creates the database unless it exists, as a copy of `templateUrl` if that is given. */
export async function ensureDatabase(databaseUrl, templateUrl) {
  const source = templateUrl ? getQuotedDatabaseName(templateUrl) : `template0 encoding 'UTF8'`;
  try {
    await runStatement(databaseUrl, 'select 1').catch((error) => {
      if (error.code !== UNDEFINED_DATABASE) throw error;
      const sql = `create database ${getQuotedDatabaseName(databaseUrl)} template ${source}`;
      return runAdminStatement(databaseUrl, sql);
    });
  } catch (error) {
    if (!DUPLICATE_DATABASE_CODES.includes(error.code)) {
      throw new DatabaseSetupError(databaseUrl, error);
    }
  }
}

export async function dropDatabase(databaseUrl) {
  await runAdminStatement(
    databaseUrl,
    `drop database if exists ${getQuotedDatabaseName(databaseUrl)}`,
  );
}
