import { randomBytes } from 'node:crypto';
import {
  dropDatabase,
  ensureDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from './postgres.js';
import { startBackend } from './startBackend.js';

export function createTemporaryDatabaseUrl() {
  return replaceDatabaseName(getDevDatabaseUrl(), `manita_test_${randomBytes(6).toString('hex')}`);
}

/**
 * Prepares a database that this process and its children copy, so that places are loaded once.
 * Returns the function that drops it.
 */
export async function createTemplateDatabase() {
  const databaseUrl = createTemporaryDatabaseUrl();
  const backend = await startBackend({ databaseUrl });
  await backend.stop();
  process.env.TEMPLATE_DATABASE_URL = databaseUrl;
  return () => dropDatabase(databaseUrl);
}

/** Starts a backend on a database of its own, which `stop` drops. */
export async function startTemporaryBackend(options) {
  const databaseUrl = createTemporaryDatabaseUrl();
  await ensureDatabase(databaseUrl, process.env.TEMPLATE_DATABASE_URL);
  const backend = await startBackend({ databaseUrl, ...options });

  async function stopBackend() {
    await backend.stop();
    await dropDatabase(databaseUrl);
  }

  return { ...backend, databaseUrl, stop: stopBackend };
}
