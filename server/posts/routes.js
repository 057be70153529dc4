import { newPostSchema, POST_KINDS } from '@manita/rules/posts.js';
import { searchQuerySchema } from '@manita/rules/text.js';
import { idSchema, timestampSchema } from '@manita/rules/validation.js';
import { z } from 'zod';
import { createPageSchema } from '../db/pagination.js';
import { cancelPost, createPost, editPost, removePost } from './authoring.js';
import { listBoard } from './board.js';
import { getPost } from './getPost.js';

const boardQuerySchema = createPageSchema(z.boolean(), timestampSchema, idSchema).extend({
  communityId: idSchema,
  kind: z.enum(POST_KINDS).optional(),
  q: searchQuerySchema,
  skill: searchQuerySchema,
});

// `editPost` validates the changes, once it knows the post's kind.
const changesSchema = z.looseObject({}).transform((changes) => ({ changes }));

export const postRoutes = [
  { method: 'get', path: '/posts', query: boardQuerySchema, operation: listBoard },
  { method: 'post', path: '/posts', body: newPostSchema, operation: createPost },
  { method: 'get', path: '/posts/:postId', operation: getPost },
  { method: 'patch', path: '/posts/:postId', body: changesSchema, operation: editPost },
  { method: 'post', path: '/posts/:postId/cancel', operation: cancelPost },
  { method: 'post', path: '/posts/:postId/remove', operation: removePost },
];
