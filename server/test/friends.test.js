import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createJobFixture } from '@manita/dev/fixtures/jobFixture.js';
import { assertError, assertFieldError, assertPost } from './support/assertions.js';
import { listValues, sendConcurrently } from './support/requests.js';
import { startTestBackend } from './support/testBackend.js';

const backend = await startTestBackend();

async function createFixture() {
  const fixture = await backend.createTimebank(['ana', 'ben']);
  await fixture.ana.post('/friends', { userId: fixture.ben.id });
  return fixture;
}

const listNames = (user, status) => listValues(user, `/friends?status=${status}`, 'displayName');

test('a request is outgoing for one and incoming for the other', async () => {
  const { ana, ben } = await createFixture();
  assert.deepEqual(
    [await listNames(ana, 'outgoing'), await listNames(ben, 'incoming')],
    [['ben'], ['ana']],
  );
});

test('repeating a request does not accept it', async () => {
  const { ana, ben } = await createFixture();
  assert.equal((await ana.post('/friends', { userId: ben.id })).status, 'pending');
});

test('requests that cross make friends', async () => {
  const { ana, ben } = await backend.createTimebank(['ana', 'ben']);
  await Promise.all([
    ana.post('/friends', { userId: ben.id }),
    ben.post('/friends', { userId: ana.id }),
  ]);
  assert.deepEqual(
    [await listNames(ana, 'accepted'), await listNames(ben, 'accepted')],
    [['ben'], ['ana']],
  );
});

test('a declined request leaves both lists', async () => {
  const { ana, ben } = await createFixture();
  await ben.post(`/friends/${ana.id}/decline`);
  assert.deepEqual([await listNames(ana, 'outgoing'), await listNames(ben, 'incoming')], [[], []]);
});

test('either friend can end the friendship', async () => {
  const { ana, ben } = await createFixture();
  await ben.post('/friends', { userId: ana.id });
  await ben.delete(`/friends/${ana.id}`);
  assert.deepEqual(await listNames(ana, 'accepted'), []);
});

test('a block refuses friend requests in both directions until it is lifted', async () => {
  const { ana, ben } = await createFixture();
  await ben.post('/blocks', { userId: ana.id });
  assertError(await ana.request('post', '/friends', { userId: ben.id }), 'blocked');
  assertError(await ben.request('post', '/friends', { userId: ana.id }), 'blocked');
  await ben.delete(`/blocks/${ana.id}`);
  assert.equal((await ana.post('/friends', { userId: ben.id })).status, 'pending');
});

test('a friend request that races a block does not survive it', async () => {
  const blocker = await backend.createMember();
  await sendConcurrently(10, async () => {
    const requester = await backend.createMember();
    await Promise.all([
      requester.request('post', '/friends', { userId: blocker.id }),
      blocker.post('/blocks', { userId: requester.id }),
    ]);
  });
  assert.deepEqual(await listNames(blocker, 'incoming'), []);
});

test('a block ends an application and refuses a new one', async () => {
  const { author, helper, job, sendAction } = await createJobFixture(backend);
  await author.post('/blocks', { userId: helper.id });
  await assertPost(author, job, { applicants: [] });
  assertError(await sendAction(helper, 'accept'), 'blocked');
});

for (const path of ['/friends', '/blocks', '/conversations']) {
  test(`POST ${path} refuses the caller's own id`, async () => {
    const member = await backend.createMember();
    assertFieldError(
      await member.request('post', path, { userId: member.id.toUpperCase() }),
      'userId',
    );
  });
}
