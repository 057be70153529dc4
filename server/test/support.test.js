import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { listValues } from './support/requests.js';
import { runScript } from './support/runScript.js';
import { startTestBackend } from './support/testBackend.js';

const backend = await startTestBackend();

async function createFixture(fields) {
  const member = await backend.createMember();
  const ticket = await member.post('/support', {
    subject: 'A question',
    body: 'How do I start?',
    ...fields,
  });
  return { member, ticket };
}

function runSupport(...args) {
  return runScript('commands/support.js', { args, env: { DATABASE_URL: backend.databaseUrl } });
}

test('a new ticket is open', async () => {
  const { member } = await createFixture();
  assert.deepEqual(await listValues(member, '/support', 'status'), ['open']);
});

test('the operator sees what a report points at', async () => {
  const reportedMember = await backend.createMember();
  await createFixture({ reportedUserId: reportedMember.id });
  assert.ok((await runSupport('list')).stdout.includes(`Reports: member ${reportedMember.id}`));
});

test('a report of an unknown post is refused by name', async () => {
  await assert.rejects(createFixture({ reportedPostId: randomUUID() }), /422.*reportedPostId/);
});

test("the operator's answer reaches the member", async () => {
  const { member, ticket } = await createFixture();
  await runSupport('answer', ticket.id, 'Open Discover.');
  assert.deepEqual(await listValues(member, '/support', 'answer'), ['Open Discover.']);
});

test('the operator closes a ticket', async () => {
  const { member, ticket } = await createFixture();
  await runSupport('close', ticket.id);
  assert.deepEqual(await listValues(member, '/support', 'status'), ['closed']);
});

test('an incomplete command prints the usage', async () => {
  assert.match((await runSupport('answer')).stderr, /^Usage:/);
});
