import { userReferenceSchema } from '@manita/rules/validation.js';
import { z } from 'zod';
import { createPageSchema, newestFirstPageSchema } from '../db/pagination.js';
import { getConversation, listConversations, openConversation } from './conversations.js';
import { listMessages } from './messages.js';

export const chatRoutes = [
  {
    method: 'get',
    path: '/conversations',
    query: newestFirstPageSchema,
    operation: listConversations,
  },
  {
    method: 'post',
    path: '/conversations',
    body: userReferenceSchema,
    operation: openConversation,
  },
  { method: 'get', path: '/conversations/:conversationId', operation: getConversation },
  {
    method: 'get',
    path: '/conversations/:conversationId/messages',
    query: createPageSchema(z.int()),
    operation: listMessages,
  },
];
