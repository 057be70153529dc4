import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createJobFixture } from '@manita/dev/fixtures/jobFixture.js';
import { createExperience, createItem, createJob, payHours } from '@manita/dev/scenarios.js';
import { DAY_MS, MINUTE_MS } from '@manita/rules/time.js';
import { sumBy } from 'es-toolkit';
import { assertAuditPasses, assertBalance } from './support/assertions.js';
import { getDatabaseDigest } from './support/databaseDigest.js';
import { countOutcomes, fetchAllPages, listValues, sendConcurrently } from './support/requests.js';
import { startTestBackend } from './support/testBackend.js';

const backend = await startTestBackend();

/** Each function tries to move `hours` from `payer` to `recipient`. */
const PAYMENT_METHODS = {
  async confirm({ community, payer, recipient }, hours) {
    const job = await createJob(community, {
      author: payer,
      helper: recipient,
      hours,
      status: 'done_pending',
    });
    await payer.request('post', `/jobs/${job.id}/confirm`);
  },
  async autoConfirm({ community, payer, recipient }, hours) {
    await createJob(community, { author: payer, helper: recipient, hours, status: 'done_pending' });
    await backend.advanceClock(7 * DAY_MS);
  },
  async ruling({ community, admin, payer, recipient }, hours) {
    const job = await createJob(community, {
      author: payer,
      helper: recipient,
      hours,
      status: 'disputed',
    });
    await admin.post(`/jobs/${job.id}/resolve`, { hours, note: 'As claimed' });
  },
  async booking({ community, payer, recipient }, credits) {
    const startsAt = backend.getTimeInHours(48);
    const experience = await createExperience(community, { host: recipient, startsAt, credits });
    await payer.request('post', `/posts/${experience.id}/book`);
  },
  async item({ community, payer, recipient }, credits) {
    const item = await createItem(community, { author: recipient, reservedFor: payer, credits });
    await payer.request('post', `/posts/${item.id}/received`);
  },
};

for (const [methodName, attemptPayment] of Object.entries(PAYMENT_METHODS)) {
  for (const [hours, expectedBalance] of [
    [1, -5],
    [1.25, -4],
    [2, -4],
  ]) {
    test(`from −4, ${hours} h by ${methodName} leaves ${expectedBalance}`, async () => {
      const timebank = await backend.createTimebank(['payer', 'recipient']);
      const { community, admin, payer } = timebank;
      await payHours(community, { payer, recipient: admin, hours: 4 });
      await attemptPayment(timebank, hours);
      await assertBalance(payer, expectedBalance);
    });
  }
}

test('a refused confirm names the missing hours and writes nothing', async () => {
  const { author, sendAction } = await createJobFixture(backend, {
    status: 'done_pending',
    authorDebt: 4,
  });
  const digestBefore = await getDatabaseDigest(backend);
  const { status, body } = await sendAction(author, 'confirm');
  assert.deepEqual([status, body], [422, { code: 'not_enough_credits', missingHours: 1 }]);
  assert.deepEqual(await getDatabaseDigest(backend), digestBefore);
});

test('100 simultaneous confirms by one payer stop at exactly −5', async () => {
  const {
    community,
    admin: author,
    ...helpers
  } = await backend.createTimebank(['h0', 'h1', 'h2', 'h3']);
  const jobs = await sendConcurrently(100, (index) =>
    createJob(community, {
      author,
      helper: helpers[`h${index % 4}`],
      hours: 0.25,
      status: 'done_pending',
    }),
  );
  const replies = await Promise.all(
    jobs.map((job) => author.request('post', `/jobs/${job.id}/confirm`)),
  );
  assert.deepEqual(countOutcomes(replies), { ok: 20, not_enough_credits: 80 });
  await assertBalance(author, -5);
});

test('one confirm sent 50 times, and again a minute later, pays once', async () => {
  const { author, sendAction } = await createJobFixture(backend, { status: 'done_pending' });
  const replies = await sendConcurrently(50, () => sendAction(author, 'confirm'));
  await backend.advanceClock(MINUTE_MS);
  replies.push(await sendAction(author, 'confirm'));
  assert.deepEqual(countOutcomes(replies), { ok: 51 });
  assert.deepEqual(await listValues(author, '/wallet', 'hours'), [-2]);
});

test('concurrent payments in both directions keep the running balance consistent', async () => {
  const { community, admin, member } = await backend.createTimebank(['member']);
  await sendConcurrently(30, (index) => {
    const [payer, recipient] = index % 2 === 0 ? [admin, member] : [member, admin];
    return payHours(community, { payer, recipient, hours: 0.25 });
  });
  const entries = await fetchAllPages(member, '/wallet?limit=7');
  assert.equal(entries.length, 30);
  entries.forEach((entry, index) => {
    assert.equal(
      entry.balanceAfter,
      sumBy(entries.slice(index), ({ hours }) => hours),
    );
  });
});

async function createPaymentRow() {
  const { author, helper, job } = await createJobFixture(backend, { status: 'completed' });
  const payment = {
    fromUserId: author.id,
    toUserId: helper.id,
    hours: 1,
    kind: 'job',
    createdAt: new Date(),
  };
  const reversal = {
    ...payment,
    fromUserId: helper.id,
    toUserId: author.id,
    reversesId: job.transactionId,
  };
  return { payment, reversal, job };
}

const FORBIDDEN_ROWS = [
  [
    'a self-payment',
    'no_self_payment',
    ({ payment }) => ({ ...payment, toUserId: payment.fromUserId }),
  ],
  ['zero hours', 'positive_quarter_hours', ({ payment }) => ({ ...payment, hours: 0 })],
  ['negative hours', 'positive_quarter_hours', ({ payment }) => ({ ...payment, hours: -1 })],
  ['a tenth of an hour', 'positive_quarter_hours', ({ payment }) => ({ ...payment, hours: 0.1 })],
  ['a payment to −5.25', 'balance_floor', ({ payment }) => ({ ...payment, hours: 3.25 })],
  [
    'a second payment for a job',
    'transactions_cause_id_key',
    ({ payment, job }) => ({ ...payment, causeId: job.id }),
  ],
  [
    'an oversized reversal',
    'reversals_within_payment',
    ({ reversal }) => ({ ...reversal, hours: 2.25 }),
  ],
  [
    'a reversal in the same direction',
    'reversal_mirrors_payment',
    ({ payment, reversal }) => ({ ...reversal, ...payment }),
  ],
];
for (const [description, constraint, buildRow] of FORBIDDEN_ROWS) {
  test(`the database refuses ${description}`, async () => {
    const row = buildRow(await createPaymentRow());
    await assert.rejects(backend.db('transactions').insert(row), { constraint });
  });
}

for (const sql of [
  'update transactions set hours = 1',
  'delete from transactions',
  'truncate transactions cascade',
]) {
  test(`the database refuses "${sql}"`, async () => {
    await assert.rejects(backend.db.raw(sql), /append-only/);
  });
}

test('the audit passes after all of the above', () => assertAuditPasses(backend));
