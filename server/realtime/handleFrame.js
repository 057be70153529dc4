import { AppError } from '@manita/rules/errors.js';
import { parseInput } from '@manita/rules/validation.js';
import { toAppError } from '../http/errorReplies.js';
import { clientEvents } from './socketEvents.js';

function parseFrame(data) {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}

/** Runs the operation for one client frame. Returns the reply frame, if any, and never throws. */
export async function handleFrame(context, actorId, data) {
  const frame = parseFrame(data);
  const clientEvent = clientEvents.get(frame?.type);
  try {
    await context.consumeRateLimit('socketFrame', actorId);
    if (!clientEvent) throw new AppError('bad_request');
    const input = parseInput(clientEvent.schema, frame);
    return await clientEvent.operation(context, { ...input, actorId });
  } catch (error) {
    const { code } = toAppError(error, context.logger);
    return clientEvent?.buildErrorFrame?.(frame, code) ?? { type: 'error', code };
  }
}
