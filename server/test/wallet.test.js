import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createJobFixture } from '@manita/dev/fixtures/jobFixture.js';
import { createExperience, createItem, payHours } from '@manita/dev/scenarios.js';
import { range, uniq } from 'es-toolkit';
import { assertProperties } from './support/assertions.js';
import { listValues } from './support/requests.js';
import { startTestBackend } from './support/testBackend.js';

const backend = await startTestBackend();

/** The buyer pays the seller for a 2 h job, a 1 h booking and a 0.5 h item. */
async function createFixture() {
  const timebank = await backend.createTimebank(['buyer', 'seller']);
  const { community, buyer, seller } = timebank;
  await payHours(community, { payer: buyer, recipient: seller, hours: 2, title: '=Jardinería' });
  const experience = await createExperience(community, {
    host: seller,
    startsAt: backend.getTimeInHours(48),
  });
  await buyer.post(`/posts/${experience.id}/book`);
  const item = await createItem(community, { author: seller, reservedFor: buyer, credits: 0.5 });
  await buyer.post(`/posts/${item.id}/received`);
  return { ...timebank, experience, path: `/communities/${community.id}` };
}

async function fetchCsvColumn(user, path, columnName) {
  const lines = String(await user.get(path))
    .trim()
    .split('\r\n');
  const [header, ...rows] = lines.map((line) => line.split(','));
  return rows.map((row) => row[header.indexOf(columnName)]);
}

test('the wallet totals count every kind of exchange', async () => {
  const { seller } = await createFixture();
  assertProperties(await seller.get('/wallet/summary'), {
    earned: 3.5,
    entryCount: 3,
    held: 1,
    spendable: 7.5,
  });
});

test("the community's totals count every kind of exchange", async () => {
  const { admin, path } = await createFixture();
  const { exchangeCount, totalHours, hoursByMonth } = await admin.get(`${path}/statistics`);
  assert.deepEqual([exchangeCount, totalHours, hoursByMonth.at(-1).hours], [3, 3.5, 3.5]);
});

test('a refunded booking leaves the totals', async () => {
  const { admin, buyer, experience, path } = await createFixture();
  await buyer.post(`/posts/${experience.id}/unbook`);
  assertProperties(await admin.get(`${path}/statistics`), { exchangeCount: 2, totalHours: 2.5 });
  assertProperties(await buyer.get('/wallet/summary'), { earned: 0, spent: 2.5 });
});

test('members without an exchange are listed for the admin', async () => {
  const { admin, path } = await createFixture();
  assert.deepEqual(await listValues(admin, `${path}/members?withoutExchanges=true`, 'userId'), [
    admin.id,
  ]);
});

test('the statement has signed numbers for every kind of exchange', async () => {
  const { buyer } = await createFixture();
  assert.deepEqual(await fetchCsvColumn(buyer, '/wallet/statement.csv', 'Hours'), [
    '-0.5',
    '-1',
    '-2',
  ]);
});

test("the community's export has every kind of exchange", async () => {
  const { admin, path } = await createFixture();
  const hours = await fetchCsvColumn(admin, `${path}/payments.csv?language=es`, 'Horas');
  assert.deepEqual(hours.sort(), ['0.5', '1', '2']);
});

test('a title with a leading = stays text in a CSV', async () => {
  const { buyer } = await createFixture();
  assert.equal(
    (await fetchCsvColumn(buyer, '/wallet/statement.csv', 'Post')).at(-1),
    "'=Jardinería",
  );
});

test('a CSV starts with a UTF-8 byte order mark, even when it has no rows', async () => {
  const member = await backend.createMember();
  assert.match(String(await member.get('/wallet/statement.csv')), /^\ufeffDate,/);
});

test('the statement holds more entries than one database page', async () => {
  const { admin, member } = await backend.createTimebank(['member']);
  const rows = range(2100).map((index) => {
    const [fromUserId, toUserId] = index % 2 === 0 ? [admin.id, member.id] : [member.id, admin.id];
    return { fromUserId, toUserId, hours: 1, kind: 'item', createdAt: new Date() };
  });
  await backend.db('transactions').insert(rows);
  assert.equal(
    uniq(await fetchCsvColumn(member, '/wallet/statement.csv', 'Reference')).length,
    2100,
  );
});

test('the ledger is filtered by direction', async () => {
  const { community, buyer, seller } = await createFixture();
  await payHours(community, { payer: seller, recipient: buyer, hours: 4 });
  assert.deepEqual(await listValues(buyer, '/wallet?direction=earned', 'hours'), [4]);
  assert.deepEqual(await listValues(buyer, '/wallet?direction=spent', 'hours'), [-0.5, -1, -2]);
});

test('a refund is not listed as earned', async () => {
  const { buyer, experience } = await createFixture();
  await buyer.post(`/posts/${experience.id}/unbook`);
  assert.deepEqual(await listValues(buyer, '/wallet?direction=earned', 'hours'), []);
});

test('unpaid jobs count as promised and awaited', async () => {
  const { author, helper } = await createJobFixture(backend, {
    status: 'done_pending',
    actualHours: 3,
  });
  assertProperties(await author.get('/wallet/summary'), { promised: 3, awaited: 0 });
  assertProperties(await helper.get('/wallet/summary'), { promised: 0, awaited: 3 });
});
