import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@manita/rules/time.js';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { assertAuditPasses, assertProperties } from './support/assertions.js';
import { getDatabaseDigest } from './support/databaseDigest.js';
import { LedgerModel } from './support/ledgerModel.js';
import { LEDGER_OPERATIONS } from './support/ledgerOperations.js';
import { startTestBackend } from './support/testBackend.js';

const backend = await startTestBackend();

const MEMBER_NAMES = ['m0', 'm1', 'm2'];
const OPERATION_NAMES = Object.keys(LEDGER_OPERATIONS);

// Extra weight on the operations that move hours keeps the members near the floor.
const WEIGHTED_OPERATION_NAMES = [
  ...OPERATION_NAMES,
  'finishJob',
  'finishJob',
  'confirm',
  'book',
  'book',
];

const stepArbitrary = fc
  .record({
    name: fc.constantFrom(...WEIGHTED_OPERATION_NAMES),
    members: fc.shuffledSubarray(range(MEMBER_NAMES.length), { minLength: 2 }),
    hours: fc.integer({ min: 1, max: 20 }).map((quarterCount) => quarterCount / 4),
    choice: fc.nat(1000),
  })
  .map(({ members: [actor, partner], ...step }) => ({ ...step, actor, partner }));

async function assertServerMatchesModel({ model, users, community }) {
  model.settle();
  for (const [index, user] of users.entries()) {
    const expected = { balance: model.balances[index], held: model.getHeldHours(index) };
    assertProperties(await user.get('/wallet?limit=1'), expected);
  }
  const statuses = await backend
    .db('posts')
    .where({ communityId: community.id })
    .orderBy('createdAt')
    .pluck('status');
  assert.deepEqual(
    statuses,
    model.posts.map((post) => post.status),
  );
}

async function runStep(runState, step, outcomes) {
  const attempt = LEDGER_OPERATIONS[step.name](runState, step);
  if (!attempt) return;

  if (attempt.isAccepted) {
    await attempt.sendRequest();
  } else {
    const digestBefore = await getDatabaseDigest(backend);
    await assert.rejects(attempt.sendRequest(), /returned 4\d\d/);
    assert.deepEqual(await getDatabaseDigest(backend), digestBefore);
  }
  outcomes.add(`${step.name} ${attempt.isAccepted ? 'accepted' : 'refused'}`);
  await assertServerMatchesModel(runState);

  runState.model.time += 1;
  runState.model.settle();
  await backend.advanceClock(HOUR_MS);
}

test('the server agrees with the model after each random operation', async () => {
  const outcomes = new Set();
  const stepsArbitrary = fc.noBias(fc.array(stepArbitrary, { maxLength: 100, size: 'max' }));
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const timebank = await backend.createTimebank(MEMBER_NAMES);
    const users = MEMBER_NAMES.map((name) => timebank[name]);
    const runState = { ...timebank, backend, users, model: new LedgerModel(users.length) };
    for (const step of steps) await runStep(runState, step, outcomes);

    await Promise.all(users.map((user) => user.delete('/me')));
    await assertAuditPasses(backend);
  });
  await fc.assert(property, { seed: 20270108, numRuns: 14 });

  const expectedOutcomes = [
    ...OPERATION_NAMES.map((name) => `${name} accepted`),
    ...['finishJob', 'confirm', 'book', 'receive', 'correct'].map((name) => `${name} refused`),
  ];
  assert.deepEqual(
    expectedOutcomes.filter((outcome) => !outcomes.has(outcome)),
    [],
  );
});
