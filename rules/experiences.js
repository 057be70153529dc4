import { AppError } from './errors.js';
import { HOUR_MS } from './time.js';

const REFUND_NOTICE_MS = 24 * HOUR_MS;

export const UPCOMING_EXPERIENCE_STATUSES = ['open', 'full'];

export function hasStarted(experience, now) {
  return now >= new Date(experience.startsAt);
}

/** The host can cancel, and so refund everyone, until the experience ends. */
export function canCancelExperience(experience, now) {
  return (
    UPCOMING_EXPERIENCE_STATUSES.includes(experience.status) && now < new Date(experience.endsAt)
  );
}

/** Cancelling a booking exactly 24 hours before the start earns no refund. */
export function isRefundable(experience, now) {
  return new Date(experience.startsAt) - now > REFUND_NOTICE_MS;
}

export function requireBookable(experience, actor, now) {
  if (actor.id === experience.authorId) throw new AppError('own_post');
  if (!actor.isMember) throw new AppError('membership_required');
  if (experience.status === 'cancelled') throw new AppError('wrong_state');
  if (hasStarted(experience, now)) throw new AppError('already_started');
  if (experience.bookedCount >= experience.capacity) throw new AppError('full');
}

export function getOccupancyStatus({ bookedCount, capacity }) {
  return bookedCount >= capacity ? 'full' : 'open';
}
