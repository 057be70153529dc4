import pg from 'pg';
import { EVENT_CHANNEL } from './eventPublisher.js';

const RECONNECT_DELAY_MS = 500;
const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;

/** Listens on a dedicated connection. `onReconnect` runs after a gap in which events were lost. */
export async function startEventSubscriber({ databaseUrl, logger, onEvent, onReconnect }) {
  let client;
  let reconnectTimer;
  let isStopped = false;

  function logError(error) {
    logger.warn({ err: error }, 'LISTEN connection failed');
  }

  function scheduleReconnect() {
    if (isStopped) return;
    reconnectTimer = setTimeout(
      () => connectClient().then(onReconnect, logError),
      RECONNECT_DELAY_MS,
    );
  }

  async function connectClient() {
    client = new pg.Client({
      connectionString: databaseUrl,
      application_name: EVENT_CHANNEL,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    client.on('notification', ({ payload }) => onEvent(JSON.parse(payload)));
    client.on('error', logError);
    // pg emits `end` after a failed connection attempt too.
    client.once('end', scheduleReconnect);
    await client.connect();
    await client.query(`listen ${EVENT_CHANNEL}`);
  }

  async function stopSubscriber() {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  }

  await connectClient();
  return { stop: stopSubscriber };
}
