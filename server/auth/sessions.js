import { hash, randomBytes } from 'node:crypto';
import { AppError } from '@manita/rules/errors.js';
import { DAY_MS, HOUR_MS } from '@manita/rules/time.js';
import DataLoader from 'dataloader';
import { prepareStatement } from '../db/prepareStatement.js';

const SESSION_LIFETIME_MS = 90 * DAY_MS;

// `lastUsedAt` is written at most this often, so that a read request stays a read.
const RENEWAL_INTERVAL_MS = HOUR_MS;

// The subquery hides the array's length, which would make PostgreSQL plan each call again.
const selectLiveSessions = prepareStatement(`
  select token_hash, user_id, last_used_at < :renewBefore as needs_renewal
  from sessions where token_hash = any (array(select unnest(:tokenHashes::text[])))
    and last_used_at > :expiredBefore`);

function hashToken(token) {
  return hash('sha256', token, 'base64url');
}

export async function createSession({ db, clock }, userId) {
  const token = randomBytes(32).toString('base64url');
  await db('sessions').insert({ tokenHash: hashToken(token), userId, lastUsedAt: clock.now() });
  return token;
}

async function findLiveSessions({ db, clock }, tokenHashes) {
  const now = clock.now();
  const sessions = await selectLiveSessions(db, {
    tokenHashes,
    renewBefore: new Date(now - RENEWAL_INTERVAL_MS),
    expiredBefore: new Date(now - SESSION_LIFETIME_MS),
  });
  const sessionsByHash = new Map(sessions.map((session) => [session.tokenHash, session]));
  return tokenHashes.map((tokenHash) => sessionsByHash.get(tokenHash));
}

/** Creates the function that returns a token's `{ userId, tokenHash }` or throws `unauthenticated`. */
export function createTokenAuthenticator({ db, clock }) {
  // Requests that arrive together share one query. Nothing is cached, so a sign-out is immediate.
  const sessionLoader = new DataLoader(
    (tokenHashes) => findLiveSessions({ db, clock }, tokenHashes),
    {
      cache: false,
      batchScheduleFn: setImmediate,
    },
  );

  return async function authenticateToken(token) {
    const session = token && (await sessionLoader.load(hashToken(token)));
    if (!session) throw new AppError('unauthenticated');

    if (session.needsRenewal) {
      await db('sessions')
        .where({ tokenHash: session.tokenHash })
        .update({ lastUsedAt: clock.now() });
    }
    return session;
  };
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
