import { sortBy, sumBy } from 'es-toolkit';

const FLOOR = -5;
export const AUTO_CONFIRM_HOURS = 168;
const REFUND_NOTICE_HOURS = 24;

/**
 * An independent statement of the payment rules, which imports nothing from the product. Members
 * are array indexes and time is in hours. Each operation returns whether it is accepted.
 */
export class LedgerModel {
  time = 0;
  posts = [];
  payments = [];

  constructor(memberCount) {
    this.balances = Array(memberCount).fill(0);
  }

  getHeldHours(member) {
    const heldPayments = this.payments.filter(
      ({ to, post }) => to === member && post.kind === 'experience' && post.status === 'open',
    );
    return sumBy(heldPayments, (payment) => payment.hours);
  }

  canAfford(member, hours) {
    return this.balances[member] - this.getHeldHours(member) - hours >= FLOOR;
  }

  listDueJobs() {
    const dueJobs = this.posts.filter(
      (post) => post.status === 'done_pending' && post.dueTime <= this.time,
    );
    return sortBy(dueJobs, ['doneTime']);
  }

  isOverdue(member) {
    return this.listDueJobs().some((job) => job.author === member);
  }

  pay(post, from, to) {
    if (!this.canAfford(from, post.hours)) return false;
    this.balances[from] -= post.hours;
    this.balances[to] += post.hours;
    this.payments.push({ post, from, to, hours: post.hours });
    return true;
  }

  reverse(payment, hours) {
    const isHeld = payment.post.kind === 'experience' && payment.post.status === 'open';
    if (hours > payment.hours || !(isHeld || this.canAfford(payment.to, hours))) return false;
    payment.hours -= hours;
    this.balances[payment.from] += hours;
    this.balances[payment.to] -= hours;
    return true;
  }

  confirm(job) {
    if (!this.pay(job, job.author, job.partner)) return false;
    job.status = 'completed';
    return true;
  }

  dispute(job) {
    if (job.dueTime <= this.time) return false;
    job.status = 'disputed';
    return true;
  }

  resolve(job, hours) {
    if (hours > job.hours) return false;
    Object.assign(job, {
      hours,
      dueTime: this.time,
      status: hours === 0 ? 'cancelled' : 'done_pending',
    });
    return true;
  }

  book(experience, guest) {
    if (experience.paymentsByGuest.has(guest)) return true;
    const isAllowed =
      guest !== experience.author && this.time < experience.startTime && !this.isOverdue(guest);
    if (!isAllowed || !this.pay(experience, guest, experience.author)) return false;
    experience.paymentsByGuest.set(guest, this.payments.at(-1));
    return true;
  }

  unbook(experience, guest) {
    const payment = experience.paymentsByGuest.get(guest);
    if (!payment || this.time >= experience.startTime) return false;
    if (experience.startTime - this.time > REFUND_NOTICE_HOURS) {
      this.reverse(payment, payment.hours);
    }
    experience.paymentsByGuest.delete(guest);
    return true;
  }

  cancelExperience(experience) {
    for (const payment of this.payments) {
      if (payment.post === experience) this.reverse(payment, payment.hours);
    }
    experience.status = 'cancelled';
    return true;
  }

  receive(item) {
    if (this.isOverdue(item.partner) || !this.pay(item, item.partner, item.author)) return false;
    item.status = 'closed';
    return true;
  }

  leave(member) {
    for (const post of this.posts) {
      const isAuthor = post.author === member;
      if (post.kind === 'item' && isAuthor) post.status = 'closed';
      if (post.status === 'reserved' && post.partner === member) post.status = 'open';
      if (post.status === 'open' && this.time < post.startTime) {
        if (isAuthor) this.cancelExperience(post);
        else this.unbook(post, member);
      }
    }
    return true;
  }

  /** Applies what happens without anyone acting: experiences end, and due jobs are paid. */
  settle() {
    for (const post of this.posts) {
      if (post.status === 'open' && post.endTime <= this.time) post.status = 'past';
    }
    const findPayableJob = () =>
      this.listDueJobs().find((job) => this.canAfford(job.author, job.hours));
    for (let job = findPayableJob(); job; job = findPayableJob()) this.confirm(job);
  }
}
