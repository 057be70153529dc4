import { userReferenceSchema } from '@manita/rules/validation.js';
import { z } from 'zod';
import { newestFirstPageSchema } from '../db/pagination.js';
import { blockMember, listBlockedMembers, unblockMember } from './blocks.js';
import { declineFriendship, endFriendship, listFriends, requestFriendship } from './friendships.js';

const friendQuerySchema = newestFirstPageSchema.extend({
  status: z.enum(['accepted', 'incoming', 'outgoing']).default('accepted'),
});

export const friendRoutes = [
  { method: 'get', path: '/friends', query: friendQuerySchema, operation: listFriends },
  { method: 'post', path: '/friends', body: userReferenceSchema, operation: requestFriendship },
  { method: 'post', path: '/friends/:userId/decline', operation: declineFriendship },
  { method: 'delete', path: '/friends/:userId', operation: endFriendship },
  { method: 'get', path: '/blocks', query: newestFirstPageSchema, operation: listBlockedMembers },
  { method: 'post', path: '/blocks', body: userReferenceSchema, operation: blockMember },
  { method: 'delete', path: '/blocks/:userId', operation: unblockMember },
];
