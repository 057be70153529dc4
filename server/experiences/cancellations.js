import { getOccupancyStatus, isRefundable } from '@manita/rules/experiences.js';
import { getUnreversedHours, lockAccounts, recordReversal } from '../ledger/payments.js';
import { closePost, recordPostActivity, updatePost } from '../posts/postRecords.js';

export function queryActiveBookings({ db }, experience) {
  return db('bookings').where({ postId: experience.id }).whereNot('bookings.status', 'cancelled');
}

export function listBookingPayments({ db }, bookingFilter) {
  return db('transactions').whereIn(
    'causeId',
    db('bookings').where(bookingFilter).select('causeId'),
  );
}

export function changeBookedCount(context, experience, difference) {
  const bookedCount = experience.bookedCount + difference;
  const status = getOccupancyStatus({ bookedCount, capacity: experience.capacity });
  return updatePost(context, experience, { bookedCount, status });
}

async function refundBookings(context, bookingFilter) {
  const payments = await listBookingPayments(context, bookingFilter);
  const userIds = payments.flatMap((payment) => [payment.fromUserId, payment.toUserId]);
  await lockAccounts(context, [...new Set(userIds)]);

  for (const payment of payments) {
    const hours = await getUnreversedHours(context, payment);
    if (hours > 0) await recordReversal(context, { payment, hours });
  }
}

export async function cancelBooking(context, experience, booking) {
  const bookingFilter = { id: booking.id };
  await context.db('bookings').where(bookingFilter).update({ status: 'cancelled' });
  await changeBookedCount(context, experience, -1);
  if (isRefundable(experience, context.clock.now())) await refundBookings(context, bookingFilter);
  await recordPostActivity(context, experience, {
    type: 'booking_cancelled',
    userIds: [experience.authorId],
    actorId: booking.userId,
  });
}

/** Refunds everyone, including guests who had cancelled too late for a refund. */
export async function cancelExperience(context, experience) {
  await refundBookings(context, { postId: experience.id });
  const userIds = await queryActiveBookings(context, experience).pluck('user_id');
  await queryActiveBookings(context, experience).update({ status: 'cancelled' });
  await closePost(context, experience, { status: 'cancelled', bookedCount: 0 });
  await recordPostActivity(context, experience, { type: 'experience_cancelled', userIds });
}
