import { pino } from 'pino';

/** Allow-lists, because headers, query strings and error details hold tokens and personal text. */
export const LOG_SERIALIZERS = {
  req: (request) => ({ method: request.method, path: request.url.split('?')[0] }),
  res: (response) => ({ statusCode: response.statusCode }),
  err: (error) => ({
    name: error.name,
    code: error.code,
    constraint: error.constraint,
    // PostgreSQL quotes the rejected value at the end of some messages.
    stack: error.stack?.replace(/: ".*"$/gms, ': [redacted]'),
  }),
};

export function createLogger(level, destination) {
  return pino({ level, serializers: LOG_SERIALIZERS }, destination);
}
