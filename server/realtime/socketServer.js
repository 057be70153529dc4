import { STATUS_CODES } from 'node:http';
import { AppError, ERROR_STATUSES } from '@manita/rules/errors.js';
import { MAX_FRAME_BYTES } from '@manita/rules/limits.js';
import { SOCKET_PATH, SOCKET_PROTOCOL } from '@manita/rules/socket.js';
import { WebSocketServer } from 'ws';
import { toAppError } from '../http/errorReplies.js';
import { handleFrame } from './handleFrame.js';
import { sendFrame } from './socketRegistry.js';

const HEARTBEAT_INTERVAL_MS = 30_000;

async function authenticateUpgrade(context, request) {
  if (request.url.split('?')[0] !== SOCKET_PATH) throw new AppError('not_found');
  const [protocol, token] = (request.headers['sec-websocket-protocol'] ?? '').split(/\s*,\s*/);
  if (protocol !== SOCKET_PROTOCOL) throw new AppError('unauthenticated');

  const session = await context.authenticateToken(token);
  await context.consumeRateLimit('write', session.userId);
  return session;
}

/** Handles frames one at a time, to keep their order. Pausing the socket bounds the queue. */
function processFrames(context, socket, userId) {
  let queue = Promise.resolve();
  let pendingFrameCount = 0;

  socket.on('message', (data) => {
    if (socket.readyState !== socket.OPEN) return;
    pendingFrameCount += 1;
    socket.pause();
    queue = queue.then(async () => {
      const replyFrame = await handleFrame(context, userId, data);
      if (replyFrame) sendFrame(socket, replyFrame);
      pendingFrameCount -= 1;
      if (pendingFrameCount === 0) socket.resume();
    });
  });
}

/** Terminates each socket that has not answered the previous ping. */
function startHeartbeat(socketServer) {
  const unansweredSockets = new WeakSet();
  return setInterval(() => {
    for (const socket of socketServer.clients) {
      if (unansweredSockets.has(socket)) {
        socket.terminate();
      } else {
        unansweredSockets.add(socket);
        socket.once('pong', () => unansweredSockets.delete(socket));
        socket.ping();
      }
    }
  }, HEARTBEAT_INTERVAL_MS);
}

export function attachSocketServer(httpServer, context, socketRegistry) {
  const socketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_FRAME_BYTES,
    closeTimeout: 2000,
    handleProtocols: () => SOCKET_PROTOCOL,
  });
  const heartbeatTimer = startHeartbeat(socketServer);

  httpServer.on('upgrade', async (request, connection, head) => {
    connection.on('error', () => connection.destroy());
    try {
      const session = await authenticateUpgrade(context, request);
      socketServer.handleUpgrade(request, connection, head, (socket) => {
        socket.on('error', (error) => context.logger.debug({ err: error }, 'socket error'));
        socketRegistry.addSocket(socket, session);
        processFrames(context, socket, session.userId);
      });
    } catch (error) {
      const status = ERROR_STATUSES[toAppError(error, context.logger).code];
      const reply = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`;
      connection.end(reply, () => connection.destroy());
    }
  });

  function stopSocketServer() {
    clearInterval(heartbeatTimer);
    socketServer.close();
    socketRegistry.forceReconnectAll();
  }

  return { stop: stopSocketServer };
}
