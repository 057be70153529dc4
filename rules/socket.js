export const SOCKET_PATH = '/ws';

/** The first subprotocol of the handshake. The second is the session token. */
export const SOCKET_PROTOCOL = 'bearer';

/** Sent after sign-out or account deletion. The client must not reconnect. */
export const SESSION_ENDED_CLOSE_CODE = 4401;
