import { SESSION_ENDED_CLOSE_CODE, SOCKET_PATH, SOCKET_PROTOCOL } from '@manita/rules/socket.js';
import { platform } from './platform.js';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 30_000;
const PING_INTERVAL_MS = 20_000;

/** Keeps `/ws` open, reconnecting with exponential backoff, until `close` is called. */
export function openSocketConnection({ token, onOpen, onFrame, onSessionEnded }) {
  let socket;
  let isOpen = false;
  let failureCount = 0;
  let reconnectTimer;
  let pingTimer;

  function closeSocket() {
    isOpen = false;
    clearTimeout(reconnectTimer);
    clearInterval(pingTimer);
    const closingSocket = Object.assign(socket, { onmessage: null, onclose: null });
    // Android ignores `close` during the handshake.
    closingSocket.onopen = () => closingSocket.close();
    closingSocket.close();
  }

  function scheduleReconnect() {
    closeSocket();
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    // Jitter keeps every client from returning at once after a server restart.
    reconnectTimer = setTimeout(openSocket, delayMs * (0.5 + Math.random() / 2));
  }

  /** Returns whether the frame was handed to an open socket. */
  function sendFrame(frame) {
    if (isOpen) socket.send(JSON.stringify(frame));
    return isOpen;
  }

  function openSocket() {
    let isAwaitingReply = true;
    socket = platform.createSocket(platform.apiUrl.replace(/^http/, 'ws') + SOCKET_PATH, [
      SOCKET_PROTOCOL,
      token,
    ]);
    socket.onopen = () => {
      isOpen = true;
      isAwaitingReply = false;
      onOpen();
    };
    socket.onmessage = ({ data }) => {
      isAwaitingReply = false;
      failureCount = 0;
      onFrame(JSON.parse(data));
    };
    socket.onclose = ({ code }) =>
      code === SESSION_ENDED_CLOSE_CODE ? onSessionEnded() : scheduleReconnect();

    // A mobile connection can die without a close event.
    pingTimer = setInterval(() => {
      if (isAwaitingReply) scheduleReconnect();
      else isAwaitingReply = sendFrame({ type: 'ping' });
    }, PING_INTERVAL_MS);
  }

  openSocket();
  return { sendFrame, close: closeSocket };
}
