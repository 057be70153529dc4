import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertError, assertProperties } from './support/assertions.js';
import { countOutcomes, fetchAllPages, listValues, sendConcurrently } from './support/requests.js';
import { startTestBackend } from './support/testBackend.js';

const backend = await startTestBackend();

async function createFixture(joinMode) {
  const timebank = await backend.createTimebank(['member'], { joinMode });
  const path = `/communities/${timebank.community.id}`;
  return {
    ...timebank,
    path,
    newcomer: await backend.createMember('newcomer'),
    actOn: (user, actionName) => timebank.admin.post(`${path}/members/${user.id}/${actionName}`),
  };
}

test('joining an open community is immediate', async () => {
  const { path, newcomer } = await createFixture('open');
  assertProperties(await newcomer.post(`${path}/join`), {
    memberCount: 3,
    membership: { role: 'member', status: 'active' },
  });
});

test('five join requests make one request and one member', async () => {
  const { path, admin, newcomer, actOn } = await createFixture('approval');
  await sendConcurrently(5, () => newcomer.post(`${path}/join`, { introduction: 'Hello' }));
  assert.deepEqual(await listValues(admin, `${path}/members?status=pending`, 'introduction'), [
    'Hello',
  ]);
  await sendConcurrently(3, () => actOn(newcomer, 'approve'));
  assert.equal((await admin.get(path)).memberCount, 3);
});

test("a waiting request appears on the admin's Home", async () => {
  const { path, admin, newcomer } = await createFixture('approval');
  await newcomer.post(`${path}/join`);
  assertProperties((await admin.get('/home')).tasks[0], { type: 'review_requests', count: 1 });
});

test('a declined person is told', async () => {
  const { path, newcomer, actOn } = await createFixture('approval');
  await newcomer.post(`${path}/join`);
  await actOn(newcomer, 'decline');
  assert.deepEqual(await listValues(newcomer, '/activity', 'type'), ['join_declined']);
});

test('a withdrawn request cannot be approved', async () => {
  const { path, admin, newcomer } = await createFixture('approval');
  await newcomer.post(`${path}/join`);
  await newcomer.post(`${path}/leave`);
  assertError(await admin.request('post', `${path}/members/${newcomer.id}/approve`), 'not_found');
});

test('someone who left can rejoin', async () => {
  const { path, member } = await createFixture('open');
  await member.post(`${path}/leave`);
  assert.equal((await member.post(`${path}/join`)).membership.status, 'active');
});

test('someone who was removed needs approval in an open community', async () => {
  const { path, member, actOn } = await createFixture('open');
  await actOn(member, 'remove');
  await member.post(`${path}/leave`);
  await member.post(`${path}/join`);
  assert.equal((await member.post(`${path}/join`)).membership.status, 'pending');
});

for (const ending of ['withdrawn', 'declined']) {
  test(`a removed member stays removed when their request is ${ending}`, async () => {
    const { path, member, actOn } = await createFixture('open');
    await actOn(member, 'remove');
    await member.post(`${path}/join`);
    await (ending === 'withdrawn' ? member.post(`${path}/leave`) : actOn(member, 'decline'));
    assert.equal((await member.get(path)).membership.status, 'removed');
  });
}

test('a removed admin is readmitted as a member', async () => {
  const { member, actOn } = await createFixture('open');
  await actOn(member, 'promote');
  await actOn(member, 'remove');
  assertProperties(await actOn(member, 'readmit'), { role: 'member', status: 'active' });
});

test('opening a community admits waiting people, except those who were removed', async () => {
  const { path, admin, member, newcomer, actOn } = await createFixture('approval');
  await actOn(member, 'remove');
  await member.post(`${path}/join`);
  await newcomer.post(`${path}/join`);
  await admin.patch(path, { joinMode: 'open' });
  assert.deepEqual(await listValues(admin, `${path}/members`, 'displayName'), [
    'admin',
    'newcomer',
  ]);
});

for (const action of ['leave', 'members/:adminId/demote', 'members/:adminId/remove']) {
  test(`the last admin cannot use ${action}`, async () => {
    const { path, admin } = await createFixture('open');
    assertError(
      await admin.request('post', `${path}/${action.replace(':adminId', admin.id)}`),
      'last_admin',
    );
  });
}

test('members are found by a skill in either language, ignoring accents', async () => {
  const { path, admin, member } = await createFixture('open');
  await member.patch('/me', { displayName: 'José Núñez', skills: ['Gardening'] });
  for (const q of ['jardineria', 'GARDEN', 'nunez jose']) {
    assert.deepEqual(await listValues(admin, `${path}/members?q=${q}`, 'userId'), [member.id], q);
  }
});

test('of two admins who leave at once, one stays', async () => {
  const { path, admin, member, actOn } = await createFixture('open');
  await actOn(member, 'promote');
  const replies = await Promise.all(
    [admin, member].map((user) => user.request('post', `${path}/leave`)),
  );
  assert.deepEqual(countOutcomes(replies), { ok: 1, last_admin: 1 });
});

test('of two admins who remove each other at once, one stays', async () => {
  const { path, admin, member, newcomer, actOn } = await createFixture('open');
  await actOn(member, 'promote');
  await Promise.all([
    admin.request('post', `${path}/members/${member.id}/remove`),
    member.request('post', `${path}/members/${admin.id}/remove`),
  ]);
  assert.equal((await newcomer.get(path)).admins.length, 1);
});

test('concurrent joins, approvals and departures keep memberCount exact', async () => {
  const { path, admin } = await createFixture('approval');
  await sendConcurrently(30, async (index) => {
    const user = await backend.createMember();
    await user.post(`${path}/join`);
    await Promise.all([
      admin.request('post', `${path}/members/${user.id}/approve`),
      user.post(`${path}/${index % 3 === 0 ? 'leave' : 'join'}`),
    ]);
  });
  const members = await fetchAllPages(admin, `${path}/members?limit=7`);
  assert.deepEqual([(await admin.get(path)).memberCount, members.length], [22, 22]);
});
