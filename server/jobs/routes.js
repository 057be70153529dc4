import { JOB_ACTIONS } from '@manita/rules/jobActions.js';
import { JOB_ACTION_SCHEMAS } from '@manita/rules/jobs.js';
import { z } from 'zod';
import { newestFirstPageSchema } from '../db/pagination.js';
import { listDisputes, listOwnJobs, listUnansweredJobs } from './jobLists.js';
import { performJobAction } from './performJobAction.js';

const ownJobsQuerySchema = newestFirstPageSchema.extend({
  role: z.enum(['asking', 'helping']),
  period: z.enum(['current', 'past']).default('current'),
});

export const jobRoutes = [
  { method: 'get', path: '/jobs', query: ownJobsQuerySchema, operation: listOwnJobs },
  ...Object.keys(JOB_ACTIONS).map((actionName) => ({
    method: 'post',
    path: `/jobs/:postId/${actionName}`,
    body: JOB_ACTION_SCHEMAS[actionName],
    operation: (context, input) => performJobAction(context, actionName, input),
  })),
  {
    method: 'get',
    path: '/communities/:communityId/disputes',
    query: newestFirstPageSchema,
    operation: listDisputes,
  },
  {
    method: 'get',
    path: '/communities/:communityId/unanswered-jobs',
    query: newestFirstPageSchema,
    operation: listUnansweredJobs,
  },
];
