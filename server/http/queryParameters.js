import { latitudeSchema, longitudeSchema } from '@manita/rules/coordinates.js';
import { LANGUAGES } from '@manita/rules/profile.js';
import { z } from 'zod';

/** Reads a number from a query string. `z.coerce` would read an empty value as 0. */
export function createNumberParameter(numberSchema) {
  return z.string().regex(/\d/).transform(Number).pipe(numberSchema);
}

export const latitudeParameter = createNumberParameter(latitudeSchema);
export const longitudeParameter = createNumberParameter(longitudeSchema);
export const languageParameter = z.enum(LANGUAGES).default('en');
