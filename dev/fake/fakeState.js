import { AppError } from '@manita/rules/errors.js';
import { requireSpendableHours } from '@manita/rules/hours.js';

/** The records of an in-memory backend, with the lookups that its routes share. */
export class FakeState {
  users = [];
  communities = [];
  memberships = [];
  posts = [];
  transactions = [];
  friendships = [];
  conversations = [];
  messages = [];
  tickets = [];
  recordCount = 0;

  /** Returns the stored record. A repeated `id` returns the first one. */
  insert(collectionName, values) {
    this.recordCount += 1;
    const id = values.id ?? `00000000-0000-4000-8000-${String(this.recordCount).padStart(12, '0')}`;
    const collection = this[collectionName];
    if (!collection.some((record) => record.id === id)) {
      collection.push({ createdAt: new Date(), ...values, id });
    }
    return this.find(collectionName, id);
  }

  find(collectionName, id) {
    const record = this[collectionName].find((candidate) => candidate.id === id);
    if (!record) throw new AppError('not_found');
    return record;
  }

  findMembership(communityId, userId) {
    return this.memberships.find(
      (membership) => membership.communityId === communityId && membership.userId === userId,
    );
  }

  getActor(communityId, userId) {
    const membership = this.findMembership(communityId, userId);
    return {
      id: userId,
      isMember: membership?.status === 'active',
      isAdmin: membership?.role === 'admin',
    };
  }

  recordPayment({ post, fromUserId, toUserId, hours, isHeld = false }) {
    if (hours === 0) return null;
    const [payer, recipient] = [this.find('users', fromUserId), this.find('users', toUserId)];
    requireSpendableHours(payer.account, hours);

    const { id, createdAt } = this.insert('transactions', {});
    for (const [{ account }, counterpart, signedHours] of [
      [payer, recipient, -hours],
      [recipient, payer, hours],
    ]) {
      account.balance += signedHours;
      account.entries.unshift({
        id,
        createdAt,
        kind: post.kind,
        type: 'payment',
        hours: signedHours,
        balanceAfter: account.balance,
        counterpart: this.getPerson(counterpart.id),
        post: { id: post.id, title: post.title },
      });
    }
    if (isHeld) recipient.account.held += hours;
    return id;
  }

  getPerson(id) {
    return id ? { id, displayName: this.find('users', id).displayName, photoUrl: null } : null;
  }
}

export function toPage(items) {
  return { items, nextCursor: null };
}
