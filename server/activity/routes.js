import { z } from 'zod';
import { createPageSchema } from '../db/pagination.js';
import { listActivities, markActivitiesSeen } from './activities.js';

export const activityRoutes = [
  { method: 'get', path: '/activity', query: createPageSchema(z.int()), operation: listActivities },
  {
    method: 'post',
    path: '/activity/seen',
    body: z.object({ lastId: z.int().min(1) }),
    operation: markActivitiesSeen,
  },
];
