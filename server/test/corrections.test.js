import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createJobFixture } from '@manita/dev/fixtures/jobFixture.js';
import { createExperience, payHours } from '@manita/dev/scenarios.js';
import { assertBalance, assertError, assertProperties } from './support/assertions.js';
import { countOutcomes, listValues, sendConcurrently } from './support/requests.js';
import { startTestBackend } from './support/testBackend.js';

const backend = await startTestBackend();

/** The author has paid the helper 3 h. */
async function createFixture() {
  const fixture = await createJobFixture(backend, { status: 'completed', hours: 3 });
  return { ...fixture, paymentId: fixture.job.transactionId };
}

function sendCorrection(user, transactionId, fields) {
  const body = { id: randomUUID(), reason: 'Logged wrongly', ...fields };
  return user.request('post', `/transactions/${transactionId}/reverse`, body);
}

test('both parties see a partial correction and its reason on the receipt', async () => {
  const { admin, author, helper, paymentId } = await createFixture();
  await sendCorrection(admin, paymentId, { hours: 1 });
  for (const party of [author, helper]) {
    const { netHours, reversals } = await party.get(`/transactions/${paymentId}`);
    assert.deepEqual([netHours, reversals[0].reason], [2, 'Logged wrongly']);
  }
});

test('a repeated correction id reverses once', async () => {
  const { admin, helper, paymentId } = await createFixture();
  const id = randomUUID();
  const replies = await sendConcurrently(5, () =>
    sendCorrection(admin, paymentId, { id, hours: 2 }),
  );
  assert.deepEqual(countOutcomes(replies), { ok: 5 });
  await assertBalance(helper, 1);
});

test('concurrent corrections never exceed the payment', async () => {
  const { admin, paymentId } = await createFixture();
  const replies = await sendConcurrently(6, () => sendCorrection(admin, paymentId, { hours: 1 }));
  assert.deepEqual(countOutcomes(replies), { ok: 3, validation_failed: 3 });
});

test('a correction stops at the floor without telling the admin the balance', async () => {
  const { community, admin, helper, other, paymentId } = await createFixture();
  await payHours(community, { payer: helper, recipient: other, hours: 7 });
  assert.deepEqual((await sendCorrection(admin, paymentId, { hours: 3 })).body, {
    code: 'not_enough_credits',
  });
  await sendCorrection(admin, paymentId, { hours: 1 });
  await assertBalance(helper, -5);
});

test('a correction cannot be reversed', async () => {
  const { admin, paymentId } = await createFixture();
  const { body: correction } = await sendCorrection(admin, paymentId, { hours: 1 });
  assertError(await sendCorrection(admin, correction.id, { hours: 1 }), 'wrong_state');
});

test("only an admin of the payment's community can correct it", async () => {
  const { author, helper, paymentId } = await createFixture();
  const { admin: foreignAdmin } = await backend.createTimebank();
  for (const user of [author, helper, foreignAdmin]) {
    assertError(await sendCorrection(user, paymentId, { hours: 1 }), 'admin_required');
  }
});

test('an admin cannot correct a payment that they made', async () => {
  const { community, admin, member } = await backend.createTimebank(['member']);
  const job = await payHours(community, { payer: admin, recipient: member, hours: 1 });
  assertError(await sendCorrection(admin, job.transactionId, { hours: 1 }), 'other_admin_required');
});

test('an admin can correct a payment that they received', async () => {
  const { community, admin, member } = await backend.createTimebank(['member']);
  const job = await payHours(community, { payer: member, recipient: admin, hours: 1 });
  await sendCorrection(admin, job.transactionId, { hours: 1 });
  await assertBalance(member, 0);
});

test('a correction reduces both the hold and the later refund', async () => {
  const { community, admin, host, guest } = await backend.createTimebank(['host', 'guest']);
  const startsAt = backend.getTimeInHours(48);
  const experience = await createExperience(community, { host, startsAt, credits: 3 });
  await guest.post(`/posts/${experience.id}/book`);
  const [paymentId] = await listValues(guest, '/wallet', 'id');
  await sendCorrection(admin, paymentId, { hours: 1 });
  assertProperties(await host.get('/wallet'), { balance: 2, held: 2 });
  await host.post(`/posts/${experience.id}/cancel`);
  assert.deepEqual(await listValues(guest, '/wallet', 'hours'), [2, 1, -3]);
});
