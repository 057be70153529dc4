import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createApiClient, signInMember } from '@manita/dev/apiClient.js';
import { DAY_MS } from '@manita/rules/time.js';
import { uniq } from 'es-toolkit';
import { routes } from '../http/routes.js';
import { assertError, assertProperties } from './support/assertions.js';
import { sendConcurrently } from './support/requests.js';
import { startTestBackend } from './support/testBackend.js';

const backend = await startTestBackend();
const visitor = createApiClient(backend);
const postIdToken = (idToken) => visitor.request('post', '/auth/google', { idToken });

test('the first sign-in creates a user with an incomplete profile and no push token', async () => {
  const { body } = await postIdToken(await backend.idTokenFor('first', { name: 'Ana Ruiz' }));
  assertProperties(body.user, {
    displayName: 'Ana Ruiz',
    isProfileComplete: false,
    pushToken: null,
  });
});

test('concurrent first sign-ins create one user', async () => {
  const idToken = await backend.idTokenFor('concurrent');
  const replies = await sendConcurrently(10, () => postIdToken(idToken));
  assert.equal(uniq(replies.map((reply) => reply.body.user.id)).length, 1);
});

const INVALID_CLAIMS = {
  'another audience': { aud: 'another-app' },
  'another issuer': { iss: 'http://127.0.0.1/other' },
  'a past expiry': { exp: 1 },
  'no subject': { sub: undefined },
};
for (const [description, claims] of Object.entries(INVALID_CLAIMS)) {
  test(`an ID token with ${description} is refused`, async () => {
    assertError(await postIdToken(await backend.idTokenFor('ana', claims)), 'unauthenticated');
  });
}

test("an ID token with another token's signature is refused", async () => {
  const [header, payload] = (await backend.idTokenFor('ana')).split('.');
  const signature = (await backend.idTokenFor('ben')).split('.')[2];
  assertError(await postIdToken([header, payload, signature].join('.')), 'unauthenticated');
});

test('a session token is not stored in clear text', async () => {
  const member = await backend.createMember();
  const session = await backend.db('sessions').where({ userId: member.id }).first();
  assert.ok(!JSON.stringify(session).includes(member.token));
});

test('signing out ends that session only', async () => {
  const member = await backend.createMember();
  const otherDevice = await signInMember(backend, member.subject, {});
  await member.post('/auth/sign-out');
  assertError(await member.request('get', '/me'), 'unauthenticated');
  assert.equal((await otherDevice.get('/me')).id, member.id);
});

test('each use extends a session', async () => {
  const member = await backend.createMember();
  await backend.advanceClock(90 * DAY_MS - 1);
  await member.get('/me');
  await backend.advanceClock(90 * DAY_MS - 1);
  assert.equal((await member.get('/me')).id, member.id);
});

test('a session expires 90 days after its last use', async () => {
  const member = await backend.createMember();
  backend.clock.advance(90 * DAY_MS);
  assertError(await member.request('get', '/me'), 'unauthenticated');
});

test('only four routes work without a session', async () => {
  const publicPaths = [];
  for (const { method, path } of routes) {
    const reply = await visitor.request(method, path.replace(/:\w+/g, randomUUID()));
    if (reply.status !== 401) publicPaths.push(path);
  }
  assert.deepEqual(publicPaths.sort(), [
    '/auth/google',
    '/health',
    '/invite/:communityId',
    '/photos/:photoId',
  ]);
});
