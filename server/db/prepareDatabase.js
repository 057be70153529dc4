import { loadPlaces } from '../places/loadPlaces.js';

const STARTUP_LOCK_ID = 1;

/** Migrates and loads places. Concurrent server processes wait for the first to finish. */
export async function prepareDatabase(db) {
  // Knex's own migration lock fails when contended, and does not cover creating its tables.
  await db.transaction(async (lockTransaction) => {
    await lockTransaction.raw('select pg_advisory_xact_lock(?)', [STARTUP_LOCK_ID]);
    await db.migrate.latest();
    await loadPlaces(db);
  });
}
