import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createJobFixture } from '@manita/dev/fixtures/jobFixture.js';
import { createExperience, createJob } from '@manita/dev/scenarios.js';
import { listFailedAuditChecks } from './support/assertions.js';
import { runScript } from './support/runScript.js';
import { startTestBackend } from './support/testBackend.js';

const backend = await startTestBackend();
const { community, author, helper, other, job } = await createJobFixture(backend, {
  status: 'completed',
});
const pendingJob = await createJob(community, { author, helper, status: 'done_pending' });
const experience = await createExperience(community, {
  host: helper,
  startsAt: backend.getTimeInHours(48),
});
await other.post(`/posts/${experience.id}/book`);

const setBalanceSql = (user, balance) =>
  `update accounts set balance = ${balance} where user_id = '${user.id}'`;

const INJECTED_FAULTS = [
  ['a non-zero sum', 'zero_sum', setBalanceSql(helper, 9)],
  [
    'an account under the floor',
    'floor',
    `alter table accounts drop constraint balance_floor; ${setBalanceSql(author, -5.25)}`,
  ],
  [
    'accounts that differ from the view',
    'balance_view',
    `${setBalanceSql(author, -3)}; ${setBalanceSql(helper, 4)}`,
  ],
  [
    'a completed job without a payment',
    'job_payments',
    `update posts set status = 'completed' where id = '${pendingJob.id}'`,
  ],
  [
    'a job that was paid twice',
    'job_payments',
    `insert into transactions (from_user_id, to_user_id, hours, kind, post_id, created_at)
      values ('${author.id}', '${helper.id}', 2, 'job', '${job.id}', now())`,
  ],
  [
    'a booking without a payment',
    'sale_payments',
    `update bookings set cause_id = gen_random_uuid()`,
  ],
  [
    'a missing refund',
    'reversals',
    `update posts set status = 'cancelled' where id = '${experience.id}'`,
  ],
  ['a lost hold', 'holds', 'update accounts set held = 0'],
  ['a missing wallet entry', 'wallet_entries', 'update accounts set entry_count = entry_count + 1'],
];
for (const [description, checkName, sql] of INJECTED_FAULTS) {
  test(`the audit catches ${description}`, async () => {
    const transaction = await backend.db.transaction();
    await transaction.raw(sql);
    const failedChecks = await listFailedAuditChecks(transaction);
    await transaction.rollback();
    assert.ok(failedChecks.includes(checkName), `failed checks: ${failedChecks}`);
  });
}

const runAudit = () =>
  runScript('commands/audit.js', { env: { DATABASE_URL: backend.databaseUrl } });

test('the command exits with 0 on a sound ledger', async () => {
  assert.equal((await runAudit()).exitCode, 0);
});

test('the command exits with 1 and names the account on a broken ledger', async () => {
  await backend.db.raw(setBalanceSql(helper, 9));
  const { exitCode, stdout } = await runAudit();
  assert.deepEqual([exitCode, stdout.includes(helper.id)], [1, true]);
});
