import { purchaseSchema } from '@manita/rules/posts.js';
import { userReferenceSchema } from '@manita/rules/validation.js';
import { receiveItem, reserveItem, unreserveItem } from './reservations.js';

export const itemRoutes = [
  {
    method: 'post',
    path: '/posts/:postId/reserve',
    body: userReferenceSchema,
    operation: reserveItem,
  },
  { method: 'post', path: '/posts/:postId/unreserve', operation: unreserveItem },
  { method: 'post', path: '/posts/:postId/received', body: purchaseSchema, operation: receiveItem },
];
