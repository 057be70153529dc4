import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createJobFixture } from '@manita/dev/fixtures/jobFixture.js';
import { createJob } from '@manita/dev/scenarios.js';
import { DAY_MS } from '@manita/rules/time.js';
import {
  assertError,
  assertFieldError,
  assertPost,
  assertProperties,
} from './support/assertions.js';
import { listValues } from './support/requests.js';
import { startTestBackend } from './support/testBackend.js';

const backend = await startTestBackend();
const createFixture = (options) => createJobFixture(backend, options);

async function getApplicationState(user, job) {
  return (await user.get(`/posts/${job.id}`)).viewer.applicationState;
}

test('confirming pays the claimed hours into both ledgers', async () => {
  const { author, helper, job } = await createFixture({ status: 'completed', actualHours: 2.5 });
  const entry = { id: job.transactionId, kind: 'job', post: { id: job.id, title: job.title } };
  assertProperties((await author.get('/wallet')).items[0], {
    ...entry,
    hours: -2.5,
    balanceAfter: -2.5,
  });
  assertProperties((await helper.get('/wallet')).items[0], {
    ...entry,
    hours: 2.5,
    balanceAfter: 2.5,
  });
});

test('the reply to a confirm equals the stored job', async () => {
  const { author, job } = await createFixture({ status: 'completed' });
  assert.deepEqual(job, await author.get(`/posts/${job.id}`));
});

for (const [hours, actualHours] of [
  [1, 2],
  [25, 40],
  [0.25, 0.25],
]) {
  test(`an estimate of ${hours} h allows a claim of ${actualHours} h`, async () => {
    const { job } = await createFixture({ status: 'done_pending', hours, actualHours });
    assert.equal(job.actualHours, actualHours);
  });
}

for (const [hours, actualHours] of [
  [1, 2.25],
  [25, 40.25],
  [1, 0],
  [1, -1],
  [1, 0.1],
  [1, 1.3],
  [1, '1'],
  [1, undefined],
]) {
  test(`an estimate of ${hours} h refuses a claim of ${JSON.stringify(actualHours)}`, async () => {
    const { helper, sendAction } = await createFixture({ status: 'assigned', hours });
    assertFieldError(await sendAction(helper, 'done', { actualHours }), 'actualHours');
  });
}

test('the helper cannot raise a claim', async () => {
  const { helper, sendAction } = await createFixture({ status: 'done_pending' });
  assertFieldError(await sendAction(helper, 'done', { actualHours: 2.25 }), 'actualHours');
});

test('lowering a claim keeps the auto-confirm date', async () => {
  const { helper, job, sendAction } = await createFixture({ status: 'done_pending' });
  await backend.advanceClock(DAY_MS);
  const { body } = await sendAction(helper, 'done', { actualHours: 1 });
  assertProperties(body, { owedHours: 1, autoConfirmAt: job.autoConfirmAt });
});

test('choosing one applicant declines the others', async () => {
  const { other, job } = await createFixture({ status: 'assigned', hasOtherApplicant: true });
  assert.equal(await getApplicationState(other, job), 'declined');
});

for (const [role, actionName] of [
  ['helper', 'withdraw'],
  ['author', 'release'],
]) {
  test(`${actionName} reopens the job with its other applicants`, async () => {
    const fixture = await createFixture({ status: 'assigned', hasOtherApplicant: true });
    await fixture.sendAction(fixture[role], actionName);
    const { applicants } = await fixture.author.get(`/posts/${fixture.job.id}`);
    assert.deepEqual(
      applicants.map(({ displayName, state }) => [displayName, state]),
      [['other', 'applied']],
    );
  });

  test(`repeating ${actionName} succeeds`, async () => {
    const fixture = await createFixture({ status: 'assigned' });
    await fixture.sendAction(fixture[role], actionName);
    assert.equal((await fixture.sendAction(fixture[role], actionName)).status, 200);
  });
}

test('someone who withdrew can apply again', async () => {
  const { helper, job, sendAction } = await createFixture();
  await sendAction(helper, 'withdraw');
  await sendAction(helper, 'accept');
  assert.equal(await getApplicationState(helper, job), 'applied');
});

test('a member who has not applied cannot be chosen', async () => {
  const { author, other, sendAction } = await createFixture();
  assertError(await sendAction(author, 'choose', { helperId: other.id }), 'wrong_state');
});

test("the author's warning counts hours promised on other jobs", async () => {
  const { community, author, other, job } = await createFixture({ hours: 2 });
  await assertPost(author, job, { mayPayLate: false });
  await createJob(community, { author, helper: other, hours: 4, status: 'assigned' });
  await assertPost(author, job, {
    mayPayLate: true,
    budget: { balance: 0, spendable: 5, promised: 4 },
  });
});

test("the helper is warned without the author's sums", async () => {
  const { helper, job } = await createFixture({ authorDebt: 4 });
  const { mayPayLate, budget } = await helper.get(`/posts/${job.id}`);
  assert.deepEqual({ mayPayLate, budget }, { mayPayLate: true, budget: undefined });
});

test('a hire gives the invited member a task until they answer', async () => {
  const { community, admin, helper } = await backend.createTimebank(['helper']);
  const job = await createJob(community, { author: admin, invitedUserId: helper.id });
  assertProperties((await helper.get('/home')).tasks[0], { type: 'answer_invitation', id: job.id });
  await helper.post(`/jobs/${job.id}/withdraw`);
  assert.deepEqual((await helper.get('/home')).tasks, []);
});

const TASKS_BY_STATUS = {
  open: { author: ['choose_helper'], helper: [], admin: [] },
  assigned: { author: [], helper: ['finish_job'], admin: [] },
  done_pending: { author: ['confirm_hours'], helper: [], admin: [] },
  disputed: { author: [], helper: ['answer_dispute'], admin: ['rule_dispute'] },
  completed: { author: [], helper: [], admin: [] },
};
for (const [status, tasksByRole] of Object.entries(TASKS_BY_STATUS)) {
  test(`Home shows whose turn it is on a job that is ${status}`, async () => {
    const fixture = await createFixture({ status });
    for (const [role, expectedTypes] of Object.entries(tasksByRole)) {
      const { tasks } = await fixture[role].get('/home');
      assert.deepEqual(
        tasks.map((task) => task.type),
        expectedTypes,
        role,
      );
    }
  });
}

test('the helper finds what happened while they were away', async () => {
  const { helper } = await createFixture({ status: 'completed' });
  assert.deepEqual(await listValues(helper, '/activity', 'type'), ['job_paid', 'job_chosen']);
});

test('activities are marked seen up to the given id', async () => {
  const { helper } = await createFixture({ status: 'completed' });
  const [, olderId] = await listValues(helper, '/activity', 'id');
  await helper.post('/activity/seen', { lastId: olderId });
  assert.deepEqual(await listValues(helper, '/activity', 'isSeen'), [false, true]);
});

test('own jobs are split by role and period', async () => {
  const { community, author, helper, job: pastJob } = await createFixture({ status: 'completed' });
  const currentJob = await createJob(community, { author, helper });
  for (const [user, role] of [
    [author, 'asking'],
    [helper, 'helping'],
  ]) {
    assert.deepEqual(await listValues(user, `/jobs?role=${role}&period=current`, 'id'), [
      currentJob.id,
    ]);
    assert.deepEqual(await listValues(user, `/jobs?role=${role}&period=past`, 'id'), [pastJob.id]);
  }
});
