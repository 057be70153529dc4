/** Every expected failure, with its HTTP status. The translation files use the same codes. */
export const ERROR_STATUSES = {
  bad_request: 400,

  unauthenticated: 401,

  admin_required: 403,
  blocked: 403,
  chat_not_allowed: 403,
  forbidden: 403,
  membership_required: 403,
  other_admin_required: 403,
  own_post: 403,

  not_found: 404,

  already_started: 409,
  community_not_empty: 409,
  full: 409,
  id_conflict: 409,
  last_admin: 409,
  payment_overdue: 409,
  payments_pending: 409,
  price_changed: 409,
  wrong_state: 409,

  too_large: 413,

  not_enough_credits: 422,
  validation_failed: 422,

  rate_limited: 429,

  internal_error: 500,
  unavailable: 503,
};

/** The same request may succeed later. */
export const TRANSIENT_ERROR_CODES = ['rate_limited', 'unavailable', 'internal_error'];

/** A catalogued failure. `details` is sent to the caller beside `code`. */
export class AppError extends Error {
  constructor(code, details = {}) {
    super(code);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

/** Creates a `validation_failed` error for a rule that a schema cannot check on its own. */
export function createFieldError(fieldName, code, parameters = {}) {
  return new AppError('validation_failed', { fields: { [fieldName]: { code, ...parameters } } });
}
