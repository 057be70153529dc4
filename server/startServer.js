import { once } from 'node:events';
import { createServer } from 'node:http';
import { createIdentityVerifier } from './auth/identityVerifier.js';
import { createTokenAuthenticator } from './auth/sessions.js';
import { createDatabase } from './db/createDatabase.js';
import { prepareDatabase } from './db/prepareDatabase.js';
import { createHttpApp } from './http/createHttpApp.js';
import { drainHttpServer } from './http/drainHttpServer.js';
import { createRateLimiter } from './http/rateLimits.js';
import { settleOverdueJobs } from './jobs/settlement.js';
import { createEventPublisher } from './realtime/eventPublisher.js';
import { startEventSubscriber } from './realtime/eventSubscriber.js';
import { createSocketRegistry } from './realtime/socketRegistry.js';
import { attachSocketServer } from './realtime/socketServer.js';
import { startScheduler } from './scheduler/startScheduler.js';

/** Starts the API, the socket and the scheduler with the dependencies of an entry point. */
export async function startServer({
  databaseUrl,
  poolSize,
  host,
  port,
  identityProvider,
  clock,
  rateLimits,
  logger,
  appLinkPrefix = 'manita://',
  trustedProxyCount = 0,
  middleware = [],
}) {
  const db = createDatabase({ databaseUrl, poolSize, logger });
  await prepareDatabase(db);

  const publisher = createEventPublisher({ db, logger });
  const context = {
    db,
    clock,
    logger,
    publishEvent: publisher.publishEvent,
    verifyIdToken: createIdentityVerifier(identityProvider),
    authenticateToken: createTokenAuthenticator({ db, clock }),
    consumeRateLimit: createRateLimiter(rateLimits),
    appLinkPrefix,
    // Injected, because the ledger calls it and jobs depend on the ledger.
    settleOverdueJobs,
  };

  const socketRegistry = createSocketRegistry(context);
  const subscriber = await startEventSubscriber({
    databaseUrl,
    logger,
    onEvent: socketRegistry.deliverEvent,
    onReconnect: socketRegistry.forceReconnectAll,
  });

  const httpServer = createServer(createHttpApp(context, { trustedProxyCount, middleware }));
  const socketServer = attachSocketServer(httpServer, context, socketRegistry);
  await once(httpServer.listen(port, host), 'listening');
  const scheduler = startScheduler(context);

  async function stopServer() {
    socketServer.stop();
    await Promise.all([drainHttpServer(httpServer), scheduler.stop(), subscriber.stop()]);
    await publisher.waitUntilFlushed();
    await db.destroy();
  }

  return {
    port: httpServer.address().port,
    context,
    runDueTasks: scheduler.runDueTasks,
    stop: stopServer,
  };
}
