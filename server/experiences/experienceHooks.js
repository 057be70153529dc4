import { AppError, createFieldError } from '@manita/rules/errors.js';
import { canCancelExperience, hasStarted } from '@manita/rules/experiences.js';
import { isEqual } from 'es-toolkit';
import {
  cancelBooking,
  cancelExperience,
  changeBookedCount,
  queryActiveBookings,
} from './cancellations.js';

const FIELDS_FROZEN_BY_BOOKING = ['credits', 'startsAt', 'endsAt'];

function requireFutureStart({ clock }, experience) {
  if (hasStarted(experience, clock.now())) throw createFieldError('startsAt', 'in_the_past');
}

export const experienceHooks = {
  onCreated: requireFutureStart,

  async onEdited(context, experience, previousExperience) {
    if (hasStarted(previousExperience, context.clock.now())) throw new AppError('already_started');
    requireFutureStart(context, experience);

    const changedField = FIELDS_FROZEN_BY_BOOKING.find(
      (field) => !isEqual(experience[field], previousExperience[field]),
    );
    const booking = await context.db('bookings').where({ postId: experience.id }).first('id');
    if (changedField && booking) throw createFieldError(changedField, 'frozen');

    if (experience.capacity < experience.bookedCount) {
      throw createFieldError('capacity', 'too_small', { min: experience.bookedCount });
    }
    await changeBookedCount(context, experience, 0);
  },

  async cancelAsAuthor(context, experience, actor) {
    if (experience.authorId !== actor.id) throw new AppError('forbidden');
    if (experience.status === 'cancelled') return;
    if (!canCancelExperience(experience, context.clock.now())) throw new AppError('wrong_state');
    await cancelExperience(context, experience);
  },

  cancel: cancelExperience,

  async releaseParticipant(context, experience, userId) {
    if (hasStarted(experience, context.clock.now())) return;
    const booking = await queryActiveBookings(context, experience).where({ userId }).first();
    await cancelBooking(context, experience, booking);
  },
};
