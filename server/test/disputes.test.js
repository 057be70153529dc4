import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createJobFixture } from '@manita/dev/fixtures/jobFixture.js';
import { createJob } from '@manita/dev/scenarios.js';
import {
  assertBalance,
  assertError,
  assertFieldError,
  assertProperties,
} from './support/assertions.js';
import { countOutcomes, sendConcurrently } from './support/requests.js';
import { startTestBackend } from './support/testBackend.js';

const backend = await startTestBackend();

/** The helper claims 2 h and the author offers 0.5 h. */
function createFixture(options) {
  const dispute = { reason: 'Half an hour at most', hours: 0.5 };
  return createJobFixture(backend, { status: 'disputed', dispute, ...options });
}

test('an award is paid at once', async () => {
  const { admin, helper, sendAction } = await createFixture();
  await sendAction(admin, 'resolve', { hours: 1.25, note: 'Midway' });
  await assertBalance(helper, 1.25);
});

test('an award of 0 cancels the job without a transaction', async () => {
  const { admin, sendAction } = await createFixture();
  const { body } = await sendAction(admin, 'resolve', { hours: 0, note: 'Not done' });
  assertProperties(body, { status: 'cancelled', transactionId: null });
});

test('an award cannot exceed the claim', async () => {
  const { admin, sendAction } = await createFixture();
  assertFieldError(await sendAction(admin, 'resolve', { hours: 2.25, note: 'Tip' }), 'hours');
});

test("the author's figure cannot exceed the claim", async () => {
  const { author, sendAction } = await createFixture({ status: 'done_pending' });
  assertFieldError(await sendAction(author, 'dispute', { reason: 'More', hours: 2.25 }), 'hours');
});

test('a ruling needs a note', async () => {
  const { admin, sendAction } = await createFixture();
  assertFieldError(await sendAction(admin, 'resolve', { hours: 1 }), 'note');
});

test('repeating a ruling pays once', async () => {
  const { admin, helper, sendAction } = await createFixture();
  const replies = await sendConcurrently(5, () =>
    sendAction(admin, 'resolve', { hours: 1, note: 'Half' }),
  );
  assert.deepEqual(countOutcomes(replies), { ok: 5 });
  await assertBalance(helper, 1);
});

test('an unaffordable award becomes overdue', async () => {
  const { admin, sendAction } = await createFixture({ authorDebt: 4 });
  const { body } = await sendAction(admin, 'resolve', { hours: 1.5, note: 'Most of it' });
  assertProperties(body, { status: 'done_pending', isOverdue: true, owedHours: 1.5 });
});

test('a ruling cannot be disputed', async () => {
  const { admin, author, sendAction } = await createFixture({ authorDebt: 4 });
  await sendAction(admin, 'resolve', { hours: 2, note: 'All of it' });
  assertError(await sendAction(author, 'dispute', { reason: 'Again' }), 'wrong_state');
});

for (const [role, hours] of [
  ['author', 2],
  ['helper', 0.5],
]) {
  test(`the ${role} can give way by awarding ${hours} h`, async () => {
    const fixture = await createFixture();
    const { body } = await fixture.sendAction(fixture[role], 'resolve', { hours });
    assertProperties(body, { status: 'completed', paidHours: hours });
  });
}

test('an admin who is a party needs another admin to rule', async () => {
  const { community, admin, helper } = await backend.createTimebank(['helper']);
  const job = await createJob(community, { author: admin, helper, status: 'disputed' });
  assert.equal(job.hasNeutralAdmin, false);
  const reply = await admin.request('post', `/jobs/${job.id}/resolve`, { hours: 0, note: 'Mine' });
  assertError(reply, 'other_admin_required');
});

test('the claim and the dispute are hidden from other members', async () => {
  const { other, job } = await createFixture({ hasOtherApplicant: true });
  const { actualHours, dispute, helperId } = await other.get(`/posts/${job.id}`);
  assert.deepEqual([actualHours, dispute, helperId], [undefined, undefined, undefined]);
});
