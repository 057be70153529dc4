import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createJobFixture } from '@manita/dev/fixtures/jobFixture.js';
import { createExperience, createJob, payHours } from '@manita/dev/scenarios.js';
import { startBackend } from '@manita/dev/startBackend.js';
import { HOUR_MS } from '@manita/rules/time.js';
import { assertBalance, assertError, assertPost, assertProperties } from './support/assertions.js';
import { startTestBackend } from './support/testBackend.js';

const backend = await startTestBackend();
const SEVEN_DAYS_MS = 168 * HOUR_MS;
const createFixture = (options) =>
  createJobFixture(backend, { status: 'done_pending', ...options });

/** The author is at −4 and owes 2 h. */
async function createOverdueFixture() {
  const fixture = await createFixture({ authorDebt: 4 });
  await backend.advanceClock(SEVEN_DAYS_MS);
  return fixture;
}

test('a job confirms itself at exactly 168 hours', async () => {
  const { helper, job } = await createFixture();
  await backend.advanceClock(SEVEN_DAYS_MS - 1);
  await assertPost(helper, job, { status: 'done_pending' });
  await backend.advanceClock(1);
  await assertPost(helper, job, { status: 'completed', paidHours: 2 });
});

test('a dispute just inside 168 hours stops the clock', async () => {
  const { author, job, sendAction } = await createFixture();
  await backend.advanceClock(SEVEN_DAYS_MS - 1);
  await sendAction(author, 'dispute', { reason: 'Not finished' });
  await backend.advanceClock(SEVEN_DAYS_MS);
  await assertPost(author, job, { status: 'disputed' });
});

test('a dispute at 168 hours is refused even before the sweep runs', async () => {
  const { author, sendAction } = await createFixture();
  backend.clock.advance(SEVEN_DAYS_MS);
  assertError(await sendAction(author, 'dispute', { reason: 'Too late' }), 'wrong_state');
});

test('both parties see that an unaffordable job is overdue', async () => {
  const { author, helper, job } = await createOverdueFixture();
  await assertPost(author, job, { status: 'done_pending', isOverdue: true });
  await assertPost(helper, job, { status: 'done_pending', isOverdue: true });
});

test('an overdue job pays itself as soon as the author earns enough', async () => {
  const { community, author, helper, other } = await createOverdueFixture();
  await payHours(community, { payer: other, recipient: author, hours: 0.75 });
  await assertBalance(helper, 0);
  await payHours(community, { payer: other, recipient: author, hours: 0.25 });
  await assertBalance(helper, 2);
});

test('an overdue job pays itself when the helper lowers the claim enough', async () => {
  const { helper, sendAction } = await createOverdueFixture();
  const { body } = await sendAction(helper, 'done', { actualHours: 1 });
  assertProperties(body, { status: 'completed', paidHours: 1 });
});

test('overdue jobs are paid oldest first', async () => {
  const { community, admin, author, other, job: olderJob } = await createFixture({ authorDebt: 5 });
  await backend.advanceClock(HOUR_MS);
  const newerJob = await createJob(community, { author, helper: other, status: 'done_pending' });
  await backend.advanceClock(SEVEN_DAYS_MS);
  await payHours(community, { payer: admin, recipient: author, hours: 3 });
  await assertPost(author, olderJob, { status: 'completed' });
  await assertPost(author, newerJob, { status: 'done_pending' });
});

test('one payment settles a chain of overdue jobs', async () => {
  const { community, admin, author, helper, other } = await createFixture({ authorDebt: 5 });
  await payHours(community, { payer: helper, recipient: admin, hours: 5 });
  await createJob(community, { author: helper, helper: other, status: 'done_pending' });
  await backend.advanceClock(SEVEN_DAYS_MS);
  await payHours(community, { payer: admin, recipient: author, hours: 2 });
  await assertBalance(other, 2);
});

test('an overdue author cannot post a job', async () => {
  const { community, author } = await createOverdueFixture();
  await assert.rejects(createJob(community, { author }), /payment_overdue/);
});

for (const [credits, expectedCode] of [
  [1, 'payment_overdue'],
  [2, 'not_enough_credits'],
]) {
  test(`an overdue author who books for ${credits} h gets ${expectedCode}`, async () => {
    const { community, admin, author } = await createOverdueFixture();
    const startsAt = backend.getTimeInHours(48);
    const experience = await createExperience(community, { host: admin, startsAt, credits });
    assertError(await author.request('post', `/posts/${experience.id}/book`), expectedCode);
    await assertBalance(author, -4);
  });
}

test('of a racing confirm, dispute and two sweeps, one wins', async (testContext) => {
  // The second process is already past the deadline, while the first still accepts a dispute.
  const clock = { now: () => new Date(backend.clock.now().getTime() + 1) };
  const secondProcess = await startBackend({ databaseUrl: backend.databaseUrl, clock });
  testContext.after(secondProcess.stop);

  for (let round = 0; round < 8; round += 1) {
    const { author, helper, job, sendAction } = await createFixture();
    backend.clock.advance(SEVEN_DAYS_MS - 1);
    const [disputeReply] = await Promise.all([
      sendAction(author, 'dispute', { reason: 'Race' }),
      round % 2 === 0 && sendAction(author, 'confirm'),
      secondProcess.advanceClock(0),
      backend.advanceClock(0),
    ]);
    const isDisputed = disputeReply.status === 200;
    await assertPost(author, job, { status: isDisputed ? 'disputed' : 'completed' });
    await assertBalance(helper, isDisputed ? 0 : 2);
  }
});

test('a process that starts after the deadline confirms the job', async () => {
  const { helper } = await createFixture();
  const clock = { now: () => backend.getTimeInHours(168) };
  const restartedProcess = await startBackend({ databaseUrl: backend.databaseUrl, clock });
  await restartedProcess.stop();
  await assertBalance(helper, 2);
});
