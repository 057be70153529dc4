import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createItem } from '@manita/dev/scenarios.js';
import { MINUTE_MS } from '@manita/rules/time.js';
import { assertError, assertProperties } from './support/assertions.js';
import { listValues, sendConcurrently } from './support/requests.js';
import { startTestBackend } from './support/testBackend.js';

const backend = await startTestBackend();

async function createFixture(fields) {
  const timebank = await backend.createTimebank(['author', 'responder']);
  const { community, author, responder } = timebank;
  const item = await createItem(community, { author, reservedFor: responder, ...fields });
  return { ...timebank, item, path: `/posts/${item.id}` };
}

for (const [itemMode, receiver, giver] of [
  ['offer', 'responder', 'author'],
  ['request', 'author', 'responder'],
]) {
  test(`the ${receiver} pays once for an item ${itemMode}`, async () => {
    const fixture = await createFixture({ itemMode });
    await sendConcurrently(5, () => fixture[receiver].post(`${fixture.path}/received`));
    await backend.advanceClock(MINUTE_MS);
    assert.equal((await fixture[receiver].post(`${fixture.path}/received`)).status, 'closed');
    assert.deepEqual(await listValues(fixture[giver], '/wallet', 'hours'), [1]);
  });

  test(`the ${giver} cannot mark an item ${itemMode} received`, async () => {
    const fixture = await createFixture({ itemMode });
    assertError(await fixture[giver].request('post', `${fixture.path}/received`), 'forbidden');
  });
}

for (const role of ['author', 'responder']) {
  test(`the ${role} can release a reservation`, async () => {
    const fixture = await createFixture();
    assert.equal((await fixture[role].post(`${fixture.path}/unreserve`)).status, 'open');
  });
}

test('an item without a price writes no transaction', async () => {
  const { responder, path } = await createFixture({ credits: null });
  assertProperties(await responder.post(`${path}/received`), {
    status: 'closed',
    transactionId: null,
  });
});

test('the price cannot change after the reservation', async () => {
  const { author, path } = await createFixture();
  assertError(await author.request('patch', path, { credits: 4 }), 'wrong_state');
});

test('a closed item can no longer be received', async () => {
  const { author, responder, path } = await createFixture();
  await author.post(`${path}/cancel`);
  assertError(await responder.request('post', `${path}/received`), 'forbidden');
});

test('a negative price is refused by name', async () => {
  await assert.rejects(createFixture({ credits: -3 }), /422.*"credits"/);
});

test('an item cannot be reserved for an outsider', async () => {
  await assert.rejects(
    createFixture({ reservedFor: await backend.createMember() }),
    /not_a_member/,
  );
});
