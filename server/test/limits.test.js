import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openSocket } from '@manita/dev/socketClient.js';
import { startBackend } from '@manita/dev/startBackend.js';
import { MAX_BODY_BYTES, MAX_FRAME_BYTES } from '@manita/rules/limits.js';
import { uniq } from 'es-toolkit';
import { RATE_LIMITS } from '../http/rateLimits.js';
import { createLogger } from '../logger.js';
import { assertError } from './support/assertions.js';
import { countOutcomes, sendConcurrently } from './support/requests.js';
import { startTestBackend } from './support/testBackend.js';

const logLines = [];
const logger = createLogger('debug', { write: (line) => logLines.push(line) });
const backend = await startTestBackend({ rateLimits: RATE_LIMITS, logger });

test('fifty people can sign up from one address at once', async () => {
  const members = await sendConcurrently(50, () => backend.createMember());
  assert.equal(uniq(members.map(({ id }) => id)).length, 50);
});

test('the write limit applies to one member, and says when to retry', async () => {
  const [member, otherMember] = await sendConcurrently(2, () => backend.createMember());
  // Creating the member used one write.
  const replies = await sendConcurrently(RATE_LIMITS.write, () =>
    member.request('post', '/activity/seen', { lastId: 1 }),
  );
  assert.deepEqual(countOutcomes(replies), { ok: RATE_LIMITS.write - 1, rate_limited: 1 });
  assert.ok(Number(replies.find(({ status }) => status === 429).headers.get('retry-after')) > 0);
  assert.equal((await otherMember.request('patch', '/me', {})).status, 200);
});

test('a body over the limit is refused', async () => {
  const member = await backend.createMember();
  assertError(
    await member.request('patch', '/me', { bio: 'a'.repeat(MAX_BODY_BYTES) }),
    'too_large',
  );
});

test('a frame over the limit closes the socket', async () => {
  const socket = await openSocket(backend, await backend.createMember());
  socket.sendData('a'.repeat(MAX_FRAME_BYTES + 1));
  assert.equal(await socket.closeCode, 1009);
});

const FORWARDED_ADDRESSES = ['203.0.113.1', '203.0.113.2', '203.0.113.9, 203.0.113.1'];

for (const [trustedProxyCount, expectedStatuses] of [
  [1, [200, 200, 429]],
  [0, [200, 429, 429]],
]) {
  test(`with ${trustedProxyCount} trusted proxies, a client cannot choose its address`, async (testContext) => {
    const rateLimits = { ...RATE_LIMITS, anonymous: 1 };
    const { url, stop } = await startBackend({
      databaseUrl: backend.databaseUrl,
      trustedProxyCount,
      rateLimits,
    });
    testContext.after(stop);

    const statuses = [];
    for (const address of FORWARDED_ADDRESSES) {
      statuses.push(
        (await fetch(`${url}/health`, { headers: { 'x-forwarded-for': address } })).status,
      );
    }
    assert.deepEqual(statuses, expectedStatuses);
  });
}

test('the log holds no token or personal text, even for a failed query', async () => {
  await backend.db.raw(`alter table users add constraint injected check (bio not like 'Fail%')`);
  const member = await backend.createMember('Secret name');
  await member.get('/places?q=Secret');
  await openSocket(backend, member);
  assert.deepEqual((await member.request('patch', '/me', { bio: 'Fail secret' })).body, {
    code: 'internal_error',
  });

  const log = logLines.join('');
  assert.match(log, /"constraint":"injected"/);
  assert.doesNotMatch(log, new RegExp(`secret|${member.token}`, 'i'));
});
