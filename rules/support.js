import { z } from 'zod';
import { createTextSchema } from './text.js';
import { idSchema } from './validation.js';

export const TICKET_SUBJECT_LIMITS = { min: 1, max: 120 };
export const TICKET_BODY_LIMITS = { min: 1, max: 4000, isMultiline: true };

export const ticketSchema = z.object({
  id: idSchema.optional(),
  subject: createTextSchema(TICKET_SUBJECT_LIMITS),
  body: createTextSchema(TICKET_BODY_LIMITS),
  reportedPostId: idSchema.optional(),
  reportedUserId: idSchema.optional(),
});
