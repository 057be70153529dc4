import { MAX_BODY_BYTES } from '@manita/rules/limits.js';
import { idSchema, parseInput } from '@manita/rules/validation.js';
import express from 'express';
import { z } from 'zod';

const pathParametersSchema = z.object({}).catchall(idSchema);
const parseJsonBody = express.json({ limit: MAX_BODY_BYTES });

function getBearerToken(request) {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

function sendJson(response, result) {
  if (result === undefined) response.status(204).end();
  else response.json(result);
}

/**
 * Mounts a route definition. `operation(context, input)` receives one object: the parsed `query`
 * and `body` (zod schemas), the path parameters (all ids) and the caller's `actorId`.
 *
 * Optional keys: `isPublic` (no session), `rateLimit` (a further limit from RATE_LIMITS),
 * `parseBody` (middleware replacing the JSON parser), `readRequest(request)` (further input) and
 * `send(response, result)` (a reply that is not JSON).
 */
export function mountRoute(app, context, route) {
  const { send = sendJson, parseBody = route.body ? parseJsonBody : [] } = route;

  async function authenticateAndLimit(request, _response, next) {
    if (route.isPublic) {
      await context.consumeRateLimit('anonymous', request.ip);
    } else {
      request.session = await context.authenticateToken(getBearerToken(request));
      const { userId } = request.session;
      await context.consumeRateLimit(route.method === 'get' ? 'read' : 'write', userId);
      if (route.rateLimit) await context.consumeRateLimit(route.rateLimit, userId);
    }
    next();
  }

  async function handleRequest(request, response) {
    const pathParameters = parseInput(pathParametersSchema, request.params, 'bad_request');
    const input = {
      ...(route.query && parseInput(route.query, request.query, 'bad_request')),
      ...(route.body && parseInput(route.body, request.body ?? {})),
      ...route.readRequest?.(request),
      ...pathParameters,
      actorId: request.session?.userId,
    };
    await send(response, await route.operation(context, input));
  }

  app[route.method](route.path, authenticateAndLimit, parseBody, handleRequest);
}
