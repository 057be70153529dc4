import { AppError } from '@manita/rules/errors.js';
import { requireNoOverdueJob } from '../jobs/guards.js';
import { recordPayment } from '../ledger/payments.js';

/** Pays for a booking or an item. Returns the hours paid. */
export async function payPrice(context, { expectedCredits, ...payment }) {
  const hours = payment.post.credits ?? 0;
  if (expectedCredits !== undefined && expectedCredits !== hours) {
    throw new AppError('price_changed');
  }

  await recordPayment(context, { ...payment, hours });
  // Checked second, because `not_enough_credits` takes precedence. Throwing rolls the payment back.
  await requireNoOverdueJob(context, payment.fromUserId);
  return hours;
}
