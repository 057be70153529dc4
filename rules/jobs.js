import { z } from 'zod';
import { createHoursSchema, MAX_HOURS } from './hours.js';
import { createTextSchema } from './text.js';
import { HOUR_MS } from './time.js';
import { idSchema } from './validation.js';

export const AUTO_CONFIRM_DELAY_MS = 168 * HOUR_MS;
export const NOTE_LIMITS = { max: 500, isMultiline: true };

/** The work is done and the hours are not settled. */
export const UNSETTLED_JOB_STATUSES = ['done_pending', 'disputed'];

const optionalNoteSchema = createTextSchema(NOTE_LIMITS).default('');
const requiredNoteSchema = createTextSchema({ ...NOTE_LIMITS, min: 1 });

/** The request body of each job action that has one. */
export const JOB_ACTION_SCHEMAS = {
  accept: z.object({ note: optionalNoteSchema }),
  choose: z.object({ helperId: idSchema }),
  done: z.object({ actualHours: createHoursSchema() }),
  dispute: z.object({
    reason: requiredNoteSchema,
    hours: createHoursSchema({ min: 0 }).default(0),
  }),
  answer: z.object({ answer: requiredNoteSchema }),
  resolve: z.object({ hours: createHoursSchema({ min: 0 }), note: optionalNoteSchema }),
};

export const correctionSchema = z.object({
  id: idSchema,
  hours: createHoursSchema(),
  reason: requiredNoteSchema,
});

/** Returns the most that a job can pay: twice its estimate, or what was already claimed. */
export function getMaxClaimableHours({ estHours, actualHours }) {
  return actualHours ?? Math.min(2 * estHours, MAX_HOURS);
}

/** Whether a job of `estHours` exceeds what its author can spend beyond their other promises. */
export function mayPayLate({ spendable, promised }, estHours) {
  return spendable - promised < estHours;
}

/** Returns the award by which `userId` gives way in a dispute, or null if they are not a party. */
export function getConcessionHours(job, userId) {
  if (userId === job.authorId) return job.actualHours;
  return userId === job.helperId ? job.disputeHours : null;
}
