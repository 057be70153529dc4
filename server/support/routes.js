import { ticketSchema } from '@manita/rules/support.js';
import { newestFirstPageSchema } from '../db/pagination.js';
import { createTicket, listOwnTickets } from './tickets.js';

export const supportRoutes = [
  { method: 'get', path: '/support', query: newestFirstPageSchema, operation: listOwnTickets },
  { method: 'post', path: '/support', body: ticketSchema, operation: createTicket },
];
