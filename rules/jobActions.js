import { AppError, createFieldError } from './errors.js';
import { getConcessionHours, getMaxClaimableHours } from './jobs.js';

/** An application in another state (`withdrawn`, `released`) has ended. */
export const ACTIVE_APPLICATION_STATES = ['applied', 'chosen', 'declined'];

function findApplicationState(job, userId) {
  return job.applications.find((application) => application.helperId === userId)?.state;
}

function requireAuthor({ job, actor }) {
  if (actor.id !== job.authorId) throw new AppError('forbidden');
}

function requireHelper({ job, actor }) {
  if (actor.id !== job.helperId) throw new AppError('forbidden');
}

function requireWithinClaim({ job, input }) {
  if (input.hours > job.actualHours) {
    throw createFieldError('hours', 'above_claim', { max: job.actualHours });
  }
}

/**
 * The job state machine. Each action has the statuses it starts `from`, and checks that receive
 * `{ job, actor: { id, isMember, isAdmin }, input, now }`.
 */
export const JOB_ACTIONS = {
  accept: {
    from: ['open'],
    authorize({ job, actor }) {
      if (actor.id === job.authorId) throw new AppError('own_post');
      if (!actor.isMember) throw new AppError('membership_required');
    },
    isRepeat: ({ job, actor }) =>
      ACTIVE_APPLICATION_STATES.includes(findApplicationState(job, actor.id)),
  },
  withdraw: {
    from: ['open', 'assigned'],
    authorize({ job, actor }) {
      const isInvolved = findApplicationState(job, actor.id) || actor.id === job.invitedUserId;
      if (!isInvolved) throw new AppError('forbidden');
    },
    isRepeat: ({ job, actor }) => findApplicationState(job, actor.id) === 'withdrawn',
  },
  choose: {
    from: ['open'],
    authorize: requireAuthor,
    isRepeat: ({ job, input }) => job.helperId === input.helperId && job.status !== 'cancelled',
    validate({ job, input }) {
      if (findApplicationState(job, input.helperId) !== 'applied') {
        throw new AppError('wrong_state');
      }
    },
  },
  release: {
    from: ['assigned'],
    authorize: requireAuthor,
    isRepeat: ({ job }) =>
      job.status === 'open' && job.applications.some(({ state }) => state === 'released'),
  },
  cancel: {
    from: ['open', 'assigned'],
    authorize: requireAuthor,
    isRepeat: ({ job }) => job.status === 'cancelled' && !job.doneAt,
  },
  done: {
    from: ['assigned', 'done_pending'],
    authorize: requireHelper,
    isRepeat: ({ job, input }) => job.actualHours === input.actualHours,
    validate({ job, input }) {
      const max = getMaxClaimableHours(job);
      if (input.actualHours <= max) return;
      throw createFieldError('actualHours', job.doneAt ? 'above_claim' : 'above_cap', { max });
    },
  },
  confirm: {
    from: ['done_pending'],
    authorize: requireAuthor,
    isRepeat: ({ job }) => job.status === 'completed',
  },
  dispute: {
    from: ['done_pending'],
    authorize: requireAuthor,
    isRepeat: ({ job, input }) =>
      job.status === 'disputed' &&
      job.disputeReason === input.reason &&
      job.disputeHours === input.hours,
    validate({ job, input, now }) {
      if (job.ruledAt || now >= new Date(job.autoConfirmAt)) throw new AppError('wrong_state');
      requireWithinClaim({ job, input });
    },
  },
  answer: {
    from: ['disputed'],
    authorize: requireHelper,
    isRepeat: ({ job, input }) => job.disputeAnswer === input.answer,
  },
  resolve: {
    from: ['disputed'],
    authorize({ job, actor }) {
      const isParty = actor.id === job.authorId || actor.id === job.helperId;
      if (!isParty && !actor.isAdmin) throw new AppError('admin_required');
    },
    isRepeat: ({ job, actor, input }) =>
      job.ruledById === actor.id && job.awardedHours === input.hours,
    validate({ job, actor, input }) {
      const concessionHours = getConcessionHours(job, actor.id);
      if (concessionHours === null) {
        requireWithinClaim({ job, input });
        if (!input.note) throw createFieldError('note', 'required');
      } else if (input.hours !== concessionHours) {
        throw new AppError(actor.isAdmin ? 'other_admin_required' : 'admin_required');
      }
    },
  },
};

/** Throws when the action is not allowed. A repeat must succeed and change nothing. */
export function checkJobAction(actionName, attempt) {
  const action = JOB_ACTIONS[actionName];
  action.authorize(attempt);
  if (action.isRepeat(attempt)) return { isRepeat: true };
  if (!action.from.includes(attempt.job.status)) throw new AppError('wrong_state');
  action.validate?.(attempt);
  return { isRepeat: false };
}
