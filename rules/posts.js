import { z } from 'zod';
import { createHoursSchema } from './hours.js';
import { MAX_PHOTO_COUNT, photoUrlSchema } from './photos.js';
import { skillsSchema } from './skills.js';
import { createTextSchema } from './text.js';
import { addFieldIssue, idSchema, timestampSchema } from './validation.js';

export const POST_KINDS = ['job', 'experience', 'item'];
export const EXPERIENCE_CATEGORIES = ['tour', 'sport', 'seminar', 'other'];
export const ITEM_MODES = ['offer', 'request'];
export const TITLE_LIMITS = { min: 3, max: 80 };
export const DESCRIPTION_LIMITS = { max: 2000, isMultiline: true };
export const PLACE_TEXT_LIMITS = { max: 120 };
const MAX_CAPACITY = 500;

const commonFields = {
  title: createTextSchema(TITLE_LIMITS),
  description: createTextSchema(DESCRIPTION_LIMITS).default(''),
  placeText: createTextSchema(PLACE_TEXT_LIMITS)
    .nullable()
    .default(null)
    .transform((placeText) => placeText || null),
};

/** The fields that an author can write and edit, by kind. */
export const POST_CONTENT_SCHEMAS = {
  job: z.object({
    ...commonFields,
    skills: skillsSchema.default([]),
    estHours: createHoursSchema(),
    startsAt: timestampSchema.nullable().default(null),
  }),
  experience: z
    .object({
      ...commonFields,
      category: z.enum(EXPERIENCE_CATEGORIES),
      startsAt: timestampSchema,
      endsAt: timestampSchema,
      capacity: z.int().min(1).max(MAX_CAPACITY),
      credits: createHoursSchema({ min: 0 })
        .nullable()
        .default(null)
        .transform((credits) => credits ?? 0),
    })
    .superRefine(({ startsAt, endsAt }, refinement) => {
      if (new Date(endsAt) <= new Date(startsAt)) {
        addFieldIssue(refinement, 'ends_before_start', {}, ['endsAt']);
      }
    }),
  item: z.object({
    ...commonFields,
    itemMode: z.enum(ITEM_MODES),
    photos: z.array(photoUrlSchema).max(MAX_PHOTO_COUNT).default([]),
    credits: createHoursSchema({ min: 0 }).nullable().default(null),
  }),
};

/** The body of Book and Received. `expectedCredits` is the price that the buyer was shown. */
export const purchaseSchema = z.object({
  expectedCredits: createHoursSchema({ min: 0 }).optional(),
});

function createNewPostSchema(kind, extraFields) {
  return POST_CONTENT_SCHEMAS[kind].safeExtend({
    id: idSchema.optional(),
    communityId: idSchema,
    kind: z.literal(kind),
    ...extraFields,
  });
}

export const newPostSchema = z.discriminatedUnion('kind', [
  createNewPostSchema('job', { invitedUserId: idSchema.nullish() }),
  createNewPostSchema('experience'),
  createNewPostSchema('item'),
]);
