import { z } from 'zod';
import { createTextSchema } from './text.js';
import { idSchema } from './validation.js';

const MESSAGE_LIMITS = { min: 1, max: 2000, isMultiline: true };

export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  body: createTextSchema(MESSAGE_LIMITS),
});
