import { createDatabase } from '../db/createDatabase.js';
import { createLogger } from '../logger.js';
import { createEventPublisher } from '../realtime/eventPublisher.js';
import { readSettings } from '../settings.js';

/** Runs an operator's command with a context for the database at DATABASE_URL. */
export async function runCommand(command) {
  const logger = createLogger('silent');
  const db = createDatabase({ databaseUrl: readSettings(['DATABASE_URL']).DATABASE_URL, logger });
  const { publishEvent, waitUntilFlushed } = createEventPublisher({ db, logger });
  try {
    await command({ db, logger, publishEvent, clock: { now: () => new Date() } });
    await waitUntilFlushed();
  } catch (error) {
    console.error(`The command failed: ${error.message || error.code}`);
    process.exitCode = 2;
  } finally {
    await db.destroy();
  }
}
