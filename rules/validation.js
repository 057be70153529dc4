import { z } from 'zod';
import { AppError } from './errors.js';

// Lowercase, because ids are also compared in JavaScript and PostgreSQL returns lowercase.
export const idSchema = z.guid().toLowerCase();

export const userReferenceSchema = z.object({ userId: idSchema });

export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine((text) => text >= '2000' && text < '2200')
  .transform((text) => new Date(text).toISOString());

/** Reports a catalogued field error from inside `superRefine`. */
export function addFieldIssue(refinement, code, parameters = {}, path = []) {
  refinement.addIssue({ code: 'custom', params: { code, ...parameters }, path });
}

/** Converts a zod issue to `{ code, ...parameters }`, translated under the `validation` key. */
export function toFieldError(issue) {
  if (issue.params?.code) return issue.params;
  if (issue.code === 'too_small') return { code: 'too_small', min: Number(issue.minimum) };
  if (issue.code === 'too_big') {
    return { code: issue.origin === 'array' ? 'too_many' : 'too_big', max: Number(issue.maximum) };
  }
  return { code: issue.input === undefined || issue.input === null ? 'required' : 'invalid' };
}

/** Returns the parsed input, or throws `errorCode` with the first error of each field. */
export function parseInput(schema, input, errorCode = 'validation_failed') {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;

  const fields = {};
  for (const issue of result.error.issues) {
    fields[issue.path[0] ?? 'body'] ??= toFieldError(issue);
  }
  throw new AppError(errorCode, { fields });
}
