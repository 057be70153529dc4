import { create } from 'zustand';
import { useSessionStore } from '../stores/sessionStore.js';
import { startOutboxSender } from './outboxSender.js';
import { refreshActiveQueries } from './queries.js';
import { applyServerFrame } from './serverFrames.js';
import { openSocketConnection } from './socketConnection.js';

const frameListeners = new Set();
let connection;

export const useSocketStore = create(() => ({ openCount: 0 }));

/** Returns the function that removes the listener. */
export function addFrameListener(listener) {
  frameListeners.add(listener);
  return () => frameListeners.delete(listener);
}

export function markConversationRead(conversationId) {
  connection?.sendFrame({ type: 'message.read', conversationId });
}

/** Connects the socket and the outbox for a session. Returns the function that stops both. */
export function startRealtime(token) {
  const outboxSender = startOutboxSender((frame) => connection.sendFrame(frame));
  connection = openSocketConnection({
    token,
    onOpen() {
      // Catches up on whatever happened while the socket was closed.
      refreshActiveQueries();
      outboxSender.sendNextMessage();
      useSocketStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
    },
    onFrame(frame) {
      applyServerFrame(frame);
      frameListeners.forEach((listener) => listener(frame));
    },
    onSessionEnded: () => useSessionStore.setState({ token: null }),
  });

  return () => {
    outboxSender.stop();
    connection.close();
  };
}
