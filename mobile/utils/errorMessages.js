import { toFieldError } from '@manita/rules/validation.js';
import { i18n } from '../services/i18n.js';

export function translateFieldError({ code, ...parameters }) {
  return i18n.t(`validation.${code}`, parameters);
}

/** Returns the message for a zod issue. */
export function translateIssue(issue) {
  return translateFieldError(toFieldError(issue));
}

/** Returns the message for a failed write. */
export function translateError(error) {
  const [fieldError] = Object.values(error.fields ?? {});
  return fieldError
    ? translateFieldError(fieldError)
    : i18n.t([`errors.${error.code}`, 'errors.network']);
}
