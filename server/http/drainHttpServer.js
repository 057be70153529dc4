import { once } from 'node:events';

const DRAIN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Stops accepting connections and waits, up to DRAIN_TIMEOUT_MS, for requests in progress. */
export async function drainHttpServer(httpServer) {
  httpServer.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}
