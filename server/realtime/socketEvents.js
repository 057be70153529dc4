import { TRANSIENT_ERROR_CODES } from '@manita/rules/errors.js';
import { messageSchema } from '@manita/rules/messages.js';
import { z } from 'zod';
import { loadActivityFrames } from '../activity/activities.js';
import {
  loadNewMessageFrames,
  loadReadFrames,
  markConversationRead,
  sendMessage,
} from '../chat/messages.js';

/** `message.refused` tells the client not to retry, so a transient failure must not use it. */
function buildRefusalFrame({ id }, code) {
  if (typeof id !== 'string' || TRANSIENT_ERROR_CODES.includes(code)) return null;
  return { type: 'message.refused', id, code };
}

/**
 * Frames that a client may send, by type: `{ schema, operation, buildErrorFrame? }`. An operation
 * may return a frame for the sending socket. The default error frame is `{ type: 'error', code }`.
 */
export const clientEvents = new Map([
  [
    'message.send',
    { schema: messageSchema, operation: sendMessage, buildErrorFrame: buildRefusalFrame },
  ],
  [
    'message.read',
    { schema: messageSchema.pick({ conversationId: true }), operation: markConversationRead },
  ],
  // Protocol-level pings are invisible to JavaScript clients.
  ['ping', { schema: z.object({}), operation: () => ({ type: 'pong' }) }],
]);

/**
 * `(context, event, userId) => frames`, by event type, for events whose ids must be expanded.
 * Any other event is forwarded as it is, without its `userIds`.
 */
export const frameLoaders = new Map([
  ['activity.new', loadActivityFrames],
  ['message.new', loadNewMessageFrames],
  ['message.read', loadReadFrames],
]);
