import { RATE_LIMITS } from '@manita/server/http/rateLimits.js';
import { createLogger } from '@manita/server/logger.js';
import { startServer } from '@manita/server/startServer.js';
import cors from 'cors';
import { startIdentityProvider } from './identityProvider.js';
import { ensureDatabase } from './postgres.js';

const LOOSE_RATE_LIMITS = Object.fromEntries(
  Object.keys(RATE_LIMITS).map((limitName) => [limitName, Number.MAX_SAFE_INTEGER]),
);

/**
 * Starts the real server with a local identity provider, a movable clock and loose rate limits.
 * Creates and migrates the database. `serverOptions` override those of `startServer`.
 */
export async function startBackend({
  databaseUrl,
  port = 0,
  host = '127.0.0.1',
  ...serverOptions
}) {
  await ensureDatabase(databaseUrl);
  const provider = await startIdentityProvider({ host });

  let clockOffsetMs = 0;
  const server = await startServer({
    databaseUrl,
    host,
    port,
    identityProvider: provider.verifierSettings,
    clock: { now: () => new Date(Date.now() + clockOffsetMs) },
    rateLimits: LOOSE_RATE_LIMITS,
    logger: createLogger('error'),
    // The browser entry is served from another origin. Phones need no CORS.
    middleware: [cors({ maxAge: 7200 })],
    ...serverOptions,
  }).catch(async (error) => {
    await provider.stop();
    throw error;
  });

  return {
    url: `http://${host}:${server.port}`,
    providerUrl: provider.url,
    db: server.context.db,
    clock: server.context.clock,
    idTokenFor: provider.createIdToken,

    async advanceClock(milliseconds) {
      clockOffsetMs += milliseconds;
      await server.runDueTasks();
    },

    async stop() {
      await server.stop();
      await provider.stop();
    },
  };
}
