import { hash, randomBytes } from 'node:crypto';
import { AppError } from '@manita/rules/errors.js';
import { DAY_MS, HOUR_MS } from '@manita/rules/time.js';
import { prepareStatement } from '../db/prepareStatement.js';

const SESSION_LIFETIME_MS = 90 * DAY_MS;

// `lastUsedAt` is written at most this often, so that a read request stays a read.
const RENEWAL_INTERVAL_MS = HOUR_MS;

const findSession = prepareStatement(`
  select user_id, last_used_at < :renewBefore as needs_renewal
  from sessions where token_hash = :tokenHash and last_used_at > :expiredBefore`);

function hashToken(token) {
  return hash('sha256', token, 'base64url');
}

export async function createSession({ db, clock }, userId) {
  const token = randomBytes(32).toString('base64url');
  await db('sessions').insert({ tokenHash: hashToken(token), userId, lastUsedAt: clock.now() });
  return token;
}

/** Returns `{ userId, tokenHash }` for a live session token, or throws `unauthenticated`. */
export async function authenticateToken({ db, clock }, token) {
  if (!token) throw new AppError('unauthenticated');

  const now = clock.now();
  const tokenHash = hashToken(token);
  const [session] = await findSession(db, {
    tokenHash,
    renewBefore: new Date(now - RENEWAL_INTERVAL_MS),
    expiredBefore: new Date(now - SESSION_LIFETIME_MS),
  });
  if (!session) throw new AppError('unauthenticated');

  if (session.needsRenewal) await db('sessions').where({ tokenHash }).update({ lastUsedAt: now });
  return { userId: session.userId, tokenHash };
}

export async function deleteSession({ db, publishEvent }, { actorId, tokenHash }) {
  await db('sessions').where({ tokenHash }).delete();
  publishEvent({ type: 'session.ended', userIds: [actorId], tokenHash });
}

export async function deleteAllSessions({ db, publishEvent }, userId) {
  await db('sessions').where({ userId }).delete();
  publishEvent({ type: 'session.ended', userIds: [userId] });
}

export async function deleteExpiredSessions({ db, clock }) {
  await db('sessions')
    .where('lastUsedAt', '<=', new Date(clock.now() - SESSION_LIFETIME_MS))
    .delete();
}
