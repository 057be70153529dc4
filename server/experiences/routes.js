import { purchaseSchema } from '@manita/rules/posts.js';
import { idSchema } from '@manita/rules/validation.js';
import { z } from 'zod';
import { newestFirstPageSchema } from '../db/pagination.js';
import { bookExperience, listGuests, markAttendance, unbookExperience } from './bookings.js';

const bookingSchema = purchaseSchema.extend({ id: idSchema.optional() });
const attendanceSchema = z.object({ userId: idSchema, hasAttended: z.boolean() });

export const experienceRoutes = [
  { method: 'post', path: '/posts/:postId/book', body: bookingSchema, operation: bookExperience },
  { method: 'post', path: '/posts/:postId/unbook', operation: unbookExperience },
  {
    method: 'get',
    path: '/posts/:postId/guests',
    query: newestFirstPageSchema,
    operation: listGuests,
  },
  {
    method: 'post',
    path: '/posts/:postId/attendance',
    body: attendanceSchema,
    operation: markAttendance,
  },
];
