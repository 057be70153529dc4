import { AppError, ERROR_STATUSES } from '@manita/rules/errors.js';

// The SQLSTATE classes for connection failure, resource limits and shutdown.
const OUTAGE_ERROR_CODE = /^(08...|53...|57P..)$/;

// pg and Knex give these errors no code.
const OUTAGE_MESSAGE = /Connection terminated|is not queryable|Timeout acquiring a connection/;

/** Converts any thrown value to an AppError, and logs those that are not expected. */
export function toAppError(error, logger) {
  if (error instanceof AppError) return error;
  // Express and its body parser mark a malformed request with a 4xx status.
  if (error.status === 413) return new AppError('too_large');
  if (error.status >= 400 && error.status < 500) return new AppError('bad_request');

  logger.error({ err: error }, 'operation failed');
  // Node wraps the failures for a host with several addresses in an AggregateError.
  const isSocketError = Boolean((error.errors?.[0] ?? error).syscall);
  const isOutage =
    isSocketError || OUTAGE_ERROR_CODE.test(error.code) || OUTAGE_MESSAGE.test(error.message);
  return new AppError(isOutage ? 'unavailable' : 'internal_error');
}

export function sendError(error, request, response, _next) {
  const { code, details } = toAppError(error, request.log);
  if (response.headersSent) {
    response.destroy();
    return;
  }
  if (details.retryAfterSeconds) response.set('Retry-After', details.retryAfterSeconds);
  response.status(ERROR_STATUSES[code]).json({ code, ...details });
}
