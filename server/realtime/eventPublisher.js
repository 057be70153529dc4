import { setTimeout as delay } from 'node:timers/promises';
import { chunk } from 'es-toolkit';

export const EVENT_CHANNEL = 'manita_events';

// NOTIFY takes a database-wide lock at commit, so events share one statement per interval.
const BATCH_INTERVAL_MS = 5;

// Keeps a payload under NOTIFY's limit of 8,000 bytes.
const MAX_USER_IDS_PER_PAYLOAD = 150;

const MAX_QUEUE_LENGTH = 50_000;

/**
 * Sends events to every server process, in order. An event is `{ type, userIds, ...ids }` and
 * carries no text. Delivery is best effort: a client refetches whenever its socket reconnects.
 */
export function createEventPublisher({ db, logger }) {
  const queuedPayloads = [];
  let activeFlush = null;

  async function flushQueue() {
    while (queuedPayloads.length > 0) {
      await delay(BATCH_INTERVAL_MS);
      const bindings = [EVENT_CHANNEL, queuedPayloads.splice(0)];
      await db
        .raw('select count(pg_notify(?, payload)) from unnest(?::text[]) payload', bindings)
        .catch((error) => logger.error({ err: error }, 'NOTIFY failed'));
    }
    activeFlush = null;
  }

  function publishEvent(event) {
    if (event.userIds.length === 0 || queuedPayloads.length >= MAX_QUEUE_LENGTH) return;
    for (const userIds of chunk([...new Set(event.userIds)], MAX_USER_IDS_PER_PAYLOAD)) {
      queuedPayloads.push(JSON.stringify({ ...event, userIds }));
    }
    activeFlush ??= flushQueue();
  }

  return { publishEvent, waitUntilFlushed: () => activeFlush };
}
