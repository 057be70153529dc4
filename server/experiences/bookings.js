import { AppError } from '@manita/rules/errors.js';
import { hasStarted, requireBookable } from '@manita/rules/experiences.js';
import { insertIdempotently } from '../db/insertIdempotently.js';
import { fetchNewestFirst } from '../db/pagination.js';
import { changePost } from '../posts/changePost.js';
import { payPrice } from '../posts/payPrice.js';
import { recordPostActivity } from '../posts/postRecords.js';
import { cancelBooking, changeBookedCount, queryActiveBookings } from './cancellations.js';

function changeExperience(context, { actorId, postId }, change) {
  return changePost(context, { actorId, postId, kind: 'experience' }, change);
}

export function bookExperience(rootContext, { actorId, postId, id, expectedCredits }) {
  return changeExperience(rootContext, { actorId, postId }, async (context, experience, actor) => {
    const { db, clock } = context;
    if (await queryActiveBookings(context, experience).where({ userId: actorId }).first()) return;
    requireBookable(experience, actor, clock.now());

    const values = { id, postId, userId: actorId, createdAt: clock.now() };
    const { row: booking, isNew } = await insertIdempotently(db, 'bookings', values, 'userId');
    if (booking.postId !== postId) throw new AppError('id_conflict');
    if (!isNew) return;

    const { authorId } = experience;
    await payPrice(context, {
      post: experience,
      fromUserId: actorId,
      toUserId: authorId,
      expectedCredits,
      causeId: booking.causeId,
      isHeld: true,
    });
    await changeBookedCount(context, experience, 1);
    const userIds = [authorId];
    await recordPostActivity(context, experience, { type: 'experience_booked', userIds, actorId });
  });
}

export function unbookExperience(rootContext, { actorId, postId }) {
  return changeExperience(rootContext, { actorId, postId }, async (context, experience) => {
    const bookings = await context.db('bookings').where({ postId, userId: actorId });
    if (bookings.length === 0) throw new AppError('forbidden');

    const booking = bookings.find(({ status }) => status !== 'cancelled');
    if (!booking) return;
    if (hasStarted(experience, context.clock.now())) throw new AppError('already_started');
    await cancelBooking(context, experience, booking);
  });
}

export function markAttendance(rootContext, { actorId, postId, userId, hasAttended }) {
  return changeExperience(rootContext, { actorId, postId }, async (context, experience) => {
    if (experience.authorId !== actorId) throw new AppError('forbidden');
    if (!hasStarted(experience, context.clock.now())) throw new AppError('wrong_state');

    const updatedCount = await queryActiveBookings(context, experience)
      .where({ userId })
      .update({ status: hasAttended ? 'attended' : 'booked' });
    if (updatedCount === 0) throw new AppError('not_found');
  });
}

export async function listGuests(context, { actorId, postId, ...page }) {
  const experience = await context
    .db('posts')
    .where({ id: postId, kind: 'experience' })
    .first('id', 'authorId');
  if (!experience) throw new AppError('not_found');
  if (experience.authorId !== actorId) throw new AppError('forbidden');

  const query = queryActiveBookings(context, experience)
    .join('users', 'users.id', 'userId')
    .select('bookings.id', 'postId', 'userId', 'status', 'bookings.createdAt')
    .select('displayName', 'photoUrl');
  return fetchNewestFirst(query, page, ['bookings.createdAt', 'bookings.id']);
}
