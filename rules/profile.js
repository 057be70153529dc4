import { z } from 'zod';
import { latitudeSchema, longitudeSchema, roundCoordinate } from './coordinates.js';
import { photoUrlSchema } from './photos.js';
import { skillsSchema } from './skills.js';
import { createTextSchema } from './text.js';
import { addFieldIssue } from './validation.js';

export const LANGUAGES = ['en', 'es'];
export const DISPLAY_NAME_LIMITS = { min: 2, max: 40 };
export const BIO_LIMITS = { max: 300, isMultiline: true };

/** The `displayName` of a deleted account. It is reserved, so the app can translate it. */
export const FORMER_MEMBER_NAME = 'Former member';

export const profileUpdateSchema = z
  .object({
    displayName: createTextSchema(DISPLAY_NAME_LIMITS).refine(
      (displayName) => displayName !== FORMER_MEMBER_NAME,
      { params: { code: 'reserved_name' } },
    ),
    bio: createTextSchema(BIO_LIMITS),
    skills: skillsSchema,
    homeLat: latitudeSchema.transform((degrees) => roundCoordinate(degrees)).nullable(),
    homeLng: longitudeSchema.transform((degrees) => roundCoordinate(degrees)).nullable(),
    language: z.enum(LANGUAGES),
    photoUrl: photoUrlSchema.nullable(),
  })
  .partial()
  .superRefine(({ homeLat, homeLng }, refinement) => {
    // The two coordinates are set, cleared or omitted together.
    if (typeof homeLat === typeof homeLng) return;
    addFieldIssue(refinement, 'required', {}, [
      typeof homeLat === 'number' ? 'homeLng' : 'homeLat',
    ]);
  });
