import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signInMember } from '@manita/dev/apiClient.js';
import { createChatFixture } from '@manita/dev/fixtures/chatFixture.js';
import { createJobFixture } from '@manita/dev/fixtures/jobFixture.js';
import { createExperience, createJob, makeFriends } from '@manita/dev/scenarios.js';
import { HOUR_MS } from '@manita/rules/time.js';
import { range } from 'es-toolkit';
import { assertAuditPasses, assertBalance, assertError, assertPost } from './support/assertions.js';
import { uploadPhoto } from './support/photos.js';
import { listValues } from './support/requests.js';
import { startTestBackend } from './support/testBackend.js';

const backend = await startTestBackend();

test('the other party keeps the transaction, under "Former member"', async () => {
  const { author, helper } = await createJobFixture(backend, { status: 'completed' });
  await helper.delete('/me');
  const { balance, items } = await author.get('/wallet');
  assert.deepEqual([balance, items[0].counterpart.displayName], [-2, 'Former member']);
});

test('finished jobs are paid oldest first, down to the floor', async () => {
  const { community, admin: helper, author } = await backend.createTimebank(['author']);
  const jobs = [];
  for (const status of ['disputed', 'done_pending', 'done_pending']) {
    backend.clock.advance(1);
    jobs.push(await createJob(community, { author, helper, hours: 3, status }));
  }
  await author.delete('/me');
  await assertPost(helper, jobs[0], { status: 'completed', owedHours: 3, paidHours: 3 });
  await assertPost(helper, jobs[1], { status: 'completed', owedHours: 3, paidHours: 2 });
  await assertPost(helper, jobs[2], { status: 'cancelled', owedHours: 3, paidHours: 0 });
});

test('the profile, location and sign-in identity are erased', async () => {
  const member = await backend.createMember('Secret', {
    bio: 'Secret',
    skills: ['Secret'],
    homeLat: 77.777,
    homeLng: 77.777,
  });
  await member.delete('/me');
  const row = await backend.db('users').where({ id: member.id }).first();
  assert.doesNotMatch(JSON.stringify(row), new RegExp(`secret|77\\.777|${member.subject}`, 'i'));
});

test('photos are erased', async () => {
  const { admin, member } = await backend.createTimebank(['member']);
  const { photoUrl } = await member.patch('/me', { photoUrl: await uploadPhoto(member) });
  await member.delete('/me');
  assertError(await admin.request('get', photoUrl), 'not_found');
});

test('friendships are erased', async () => {
  const { admin, member } = await backend.createTimebank(['member']);
  await makeFriends(admin, member);
  await member.delete('/me');
  assert.deepEqual(await listValues(admin, '/friends', 'userId'), []);
});

test("only the person's own message text is erased", async () => {
  const { sender, recipient, conversationId, sendText } = await createChatFixture(backend);
  await sendText(sender, 'Secret');
  await sendText(recipient, 'Reply');
  await sender.delete('/me');
  assert.deepEqual(
    await listValues(recipient, `/conversations/${conversationId}/messages`, 'body'),
    ['Reply', ''],
  );
});

test('messages that are in flight during the deletion are erased or refused', async () => {
  const { sender, recipient, conversationId, buildFrame } = await createChatFixture(backend);
  for (const index of range(40)) sender.socket.sendFrame(buildFrame(`Secret ${index}`));
  await sender.delete('/me');
  await sender.socket.closeCode;
  const bodies = await listValues(
    recipient,
    `/conversations/${conversationId}/messages?limit=100`,
    'body',
  );
  assert.equal(bodies.join(''), '');
});

test('hours from an experience that has just ended count towards the final payments', async () => {
  const { community, admin, author, helper } = await createJobFixture(backend, {
    status: 'done_pending',
    authorDebt: 5,
  });
  const experience = await createExperience(community, {
    host: author,
    credits: 2,
    startsAt: backend.getTimeInHours(1),
  });
  await admin.post(`/posts/${experience.id}/book`);
  backend.clock.advance(3 * HOUR_MS);
  await author.delete('/me');
  await assertBalance(helper, 2);
});

test('the session ends, and signing in again makes a new user', async () => {
  const member = await backend.createMember();
  await member.delete('/me');
  assertError(await member.request('get', '/me'), 'unauthenticated');
  assert.notEqual((await signInMember(backend, member.subject, {})).id, member.id);
});

test("the last admin's role passes to the longest-standing member", async () => {
  const { community, admin, earlier } = await backend.createTimebank(['earlier']);
  const later = await backend.createMember();
  backend.clock.advance(1);
  await later.post(`/communities/${community.id}/join`);
  await admin.delete('/me');
  const { admins } = await later.get(`/communities/${community.id}`);
  assert.deepEqual(
    admins.map(({ id }) => id),
    [earlier.id],
  );
});

test('a community that is left empty closes', async () => {
  const { community, admin } = await backend.createTimebank();
  await admin.delete('/me');
  const viewer = await backend.createMember();
  assertError(await viewer.request('get', `/communities/${community.id}`), 'not_found');
});

test('the audit passes after all of the above', () => assertAuditPasses(backend));
