import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createExperience, payHours } from '@manita/dev/scenarios.js';
import { HOUR_MS, MINUTE_MS } from '@manita/rules/time.js';
import {
  assertAuditPasses,
  assertBalance,
  assertError,
  assertFieldError,
  assertPost,
  assertProperties,
} from './support/assertions.js';
import { countOutcomes, listValues, sendConcurrently } from './support/requests.js';
import { startTestBackend } from './support/testBackend.js';

const backend = await startTestBackend();

/** The experience costs 1 h, starts in 48 hours and lasts 2. */
async function createFixture(fields) {
  const timebank = await backend.createTimebank(['host', 'guest']);
  const { community, host } = timebank;
  const experience = await createExperience(community, {
    host,
    startsAt: backend.getTimeInHours(48),
    ...fields,
  });
  return { ...timebank, experience, path: `/posts/${experience.id}` };
}

async function createBookedFixture(fields) {
  const fixture = await createFixture(fields);
  await fixture.guest.post(`${fixture.path}/book`);
  return fixture;
}

test('a repeated booking charges once', async () => {
  const { guest, path } = await createFixture({ capacity: 1 });
  await sendConcurrently(5, () => guest.post(`${path}/book`));
  await backend.advanceClock(MINUTE_MS);
  await guest.post(`${path}/book`);
  assert.deepEqual(await listValues(guest, '/wallet', 'hours'), [-1]);
});

test('a free booking writes no transaction', async () => {
  const { guest } = await createBookedFixture({ credits: 0 });
  assert.deepEqual(await listValues(guest, '/wallet', 'hours'), []);
});

test('of ten people who book the last place at once, one is charged', async () => {
  const { community, host, path } = await createFixture({ capacity: 1 });
  const guests = await sendConcurrently(10, () => backend.createMember());
  await Promise.all(guests.map((guest) => guest.post(`/communities/${community.id}/join`)));
  const replies = await Promise.all(guests.map((guest) => guest.request('post', `${path}/book`)));
  assert.deepEqual(countOutcomes(replies), { ok: 1, full: 9 });
  await assertBalance(host, 1);
});

test('"full" is checked before credits', async () => {
  const { community, admin, guest, path } = await createBookedFixture({ capacity: 1 });
  await payHours(community, { payer: admin, recipient: guest, hours: 5 });
  assertError(await admin.request('post', `${path}/book`), 'full');
});

test('the host cannot book', async () => {
  const { host, path } = await createFixture();
  assertError(await host.request('post', `${path}/book`), 'own_post');
});

test('a booking at the start time is refused', async () => {
  const { guest, path } = await createFixture();
  await backend.advanceClock(48 * HOUR_MS);
  assertError(await guest.request('post', `${path}/book`), 'already_started');
});

test('a booking at a price that has since changed is refused', async () => {
  const { host, guest, path } = await createFixture();
  await host.patch(path, { credits: 3 });
  assertError(await guest.request('post', `${path}/book`, { expectedCredits: 1 }), 'price_changed');
});

test('held hours cannot be spent', async () => {
  const { community, admin, host } = await createBookedFixture();
  await assert.rejects(
    payHours(community, { payer: host, recipient: admin, hours: 5.25 }),
    /not_enough_credits/,
  );
});

test('the hold is released when the experience ends', async () => {
  const { host, experience } = await createBookedFixture();
  await backend.advanceClock(50 * HOUR_MS - 1);
  assertProperties(await host.get('/wallet'), { balance: 1, held: 1 });
  await backend.advanceClock(1);
  assertProperties(await host.get('/wallet'), { balance: 1, held: 0 });
  await assertPost(host, experience, { status: 'past' });
});

for (const [description, elapsedMs, expectedBalance] of [
  ['just over', 24 * HOUR_MS - 1, 0],
  ['exactly', 24 * HOUR_MS, -1],
]) {
  test(`cancelling ${description} 24 hours before the start leaves ${expectedBalance}`, async () => {
    const { guest, path } = await createBookedFixture();
    await backend.advanceClock(elapsedMs);
    await sendConcurrently(2, () => guest.post(`${path}/unbook`));
    await assertBalance(guest, expectedBalance);
  });
}

test('a cancelled booking frees its place', async () => {
  const { guest, experience, path } = await createBookedFixture({ capacity: 1 });
  await assertPost(guest, experience, { status: 'full' });
  assertProperties(await guest.post(`${path}/unbook`), { status: 'open', bookedCount: 0 });
});

test('a host who has spent all they can still refunds everyone', async () => {
  const { community, admin, host, guest, path } = await createBookedFixture();
  await admin.post(`${path}/book`);
  await payHours(community, { payer: host, recipient: admin, hours: 5 });
  await sendConcurrently(2, () => host.post(`${path}/cancel`));
  await assertBalance(guest, 0);
  assertProperties(await host.get('/wallet'), { balance: -5, held: 0 });
});

test('the host cannot cancel after the end', async () => {
  const { host, path } = await createBookedFixture();
  backend.clock.advance(50 * HOUR_MS);
  assertError(await host.request('post', `${path}/cancel`), 'wrong_state');
});

test('price and time freeze once someone books', async () => {
  const { host, path } = await createBookedFixture();
  assertFieldError(await host.request('patch', path, { credits: 2 }), 'credits');
  assertFieldError(
    await host.request('patch', path, { startsAt: backend.getTimeInHours(47) }),
    'startsAt',
  );
});

test('raising the capacity reopens a full experience', async () => {
  const { host, path } = await createBookedFixture({ capacity: 1 });
  assert.equal((await host.patch(path, { capacity: 2 })).status, 'open');
});

test('the host marks who attended', async () => {
  const { host, guest, path } = await createBookedFixture();
  await backend.advanceClock(50 * HOUR_MS);
  await host.post(`${path}/attendance`, { userId: guest.id, hasAttended: true });
  assert.deepEqual(await listValues(host, `${path}/guests`, 'status'), ['attended']);
});

for (const [fieldName, buildFields] of [
  ['startsAt', () => ({ startsAt: backend.getTimeInHours(-1) })],
  ['endsAt', () => ({ durationHours: 0 })],
  ['capacity', () => ({ capacity: 501 })],
  ['credits', () => ({ credits: 40.25 })],
]) {
  test(`an invalid ${fieldName} is refused by name`, async () => {
    await assert.rejects(createFixture(buildFields()), new RegExp(`422.*"${fieldName}"`));
  });
}

test('the audit passes after all of the above', () => assertAuditPasses(backend));
