import { SESSION_ENDED_CLOSE_CODE } from '@manita/rules/socket.js';
import { frameLoaders } from './socketEvents.js';

const SERVICE_RESTART_CLOSE_CODE = 1012;
const MAX_BUFFERED_BYTES = 1024 * 1024;

export function sendFrame(socket, frame) {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(JSON.stringify(frame));
}

/** Tracks this process's sockets by user, and delivers events to them in order. */
export function createSocketRegistry(context) {
  const recipientsByUserId = new Map();

  function addSocket(socket, { userId, tokenHash }) {
    if (!recipientsByUserId.has(userId)) {
      recipientsByUserId.set(userId, { tokenHashesBySocket: new Map(), queue: Promise.resolve() });
    }
    const { tokenHashesBySocket } = recipientsByUserId.get(userId);
    tokenHashesBySocket.set(socket, tokenHash);
    socket.once('close', () => {
      tokenHashesBySocket.delete(socket);
      if (tokenHashesBySocket.size === 0) recipientsByUserId.delete(userId);
    });
  }

  // A client refetches after it reconnects, so closing its socket recovers lost events.
  function forceReconnect({ tokenHashesBySocket }) {
    for (const socket of tokenHashesBySocket.keys()) socket.close(SERVICE_RESTART_CLOSE_CODE);
  }

  function closeEndedSessions({ tokenHashesBySocket }, event) {
    for (const [socket, tokenHash] of tokenHashesBySocket) {
      if (!event.tokenHash || event.tokenHash === tokenHash) socket.close(SESSION_ENDED_CLOSE_CODE);
    }
  }

  async function sendEvent(recipient, event, userId) {
    try {
      const loadFrames = frameLoaders.get(event.type);
      const frames = loadFrames ? await loadFrames(context, event, userId) : [event];
      for (const socket of recipient.tokenHashesBySocket.keys()) {
        for (const frame of frames) sendFrame(socket, frame);
      }
    } catch (error) {
      context.logger.error({ err: error }, 'event delivery failed');
      forceReconnect(recipient);
    }
  }

  function deliverEvent({ userIds, ...event }) {
    for (const userId of userIds) {
      const recipient = recipientsByUserId.get(userId);
      if (!recipient) continue;
      if (event.type === 'session.ended') closeEndedSessions(recipient, event);
      else recipient.queue = recipient.queue.then(() => sendEvent(recipient, event, userId));
    }
  }

  return {
    addSocket,
    deliverEvent,
    forceReconnectAll: () => recipientsByUserId.forEach(forceReconnect),
  };
}
