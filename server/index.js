import { GOOGLE_PROVIDER } from './auth/identityVerifier.js';
import { RATE_LIMITS } from './http/rateLimits.js';
import { createLogger } from './logger.js';
import { readSettings } from './settings.js';
import { startServer } from './startServer.js';

const settings = readSettings();
const logger = createLogger(settings.LOG_LEVEL);

const server = await startServer({
  databaseUrl: settings.DATABASE_URL,
  poolSize: settings.DATABASE_POOL_SIZE,
  host: settings.HOST,
  port: settings.PORT,
  trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
  identityProvider: { ...GOOGLE_PROVIDER, audiences: settings.GOOGLE_CLIENT_IDS },
  clock: { now: () => new Date() },
  rateLimits: RATE_LIMITS,
  logger,
}).catch((error) => {
  console.error(`The server could not start: ${error.message || error.code}`);
  process.exit(1);
});
logger.info({ port: server.port }, 'listening');

const signal = await new Promise((resolve) => {
  process.once('SIGTERM', resolve).once('SIGINT', resolve);
});
logger.info({ signal }, 'draining');
await server.stop();
