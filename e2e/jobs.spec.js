import { readFile } from 'node:fs/promises';
import { createJobFixture } from '@manita/dev/fixtures/jobFixture.js';
import { createJob, payHours } from '@manita/dev/scenarios.js';
import { DAY_MS } from '@manita/rules/time.js';
import { expect } from '@playwright/test';
import { test } from './support/fixtures.js';

test('after a refusal, the author earns from a suggested job and then pays', async ({
  backend,
  openPhone,
}) => {
  const { community, author, other } = await createJobFixture(backend, {
    status: 'done_pending',
    authorDebt: 4,
  });
  const earningJob = await createJob(community, {
    author: other,
    title: 'Water my plants',
    hours: 1,
  });
  const phone = await openPhone(author);
  await phone.tapRow('Confirm 2 h');
  await phone.tap('Confirm hours', 'Pay 2 h');
  await phone.expectText('You need 1 h more.');

  await phone.tapRow('Water my plants');
  await phone.tap('Accept');
  await phone.expectText('Withdraw my offer');
  await other.post(`/jobs/${earningJob.id}/choose`, { helperId: author.id });
  await phone.tap('View progress', 'Mark as done', 'Send hours');
  await phone.expectText('Waiting for other');
  await other.post(`/jobs/${earningJob.id}/confirm`);
  await phone.expectText('You earned 1 h');

  await phone.tap('Back', 'Back', 'Confirm hours', 'Pay 2 h');
  await phone.expectText('Receipt');
  expect((await author.get('/wallet')).balance).toBe(-5);
});

test('when the helper withdraws, the author sees the other applicant again', async ({
  backend,
  openPhone,
}) => {
  const fixture = await createJobFixture(backend, { status: 'assigned', hasOtherApplicant: true });
  const author = await openPhone(fixture.author);
  const helper = await openPhone(fixture.helper);
  await helper.tapRow('Finish the job');
  await helper.tapAndConfirm('Withdraw from this job');

  await author.tapRow('Choose a helper: 1 offer');
  await author.tap('Choose other');
  await author.expectText('Waiting for other');
});

test('a dispute is answered, ruled on and paid', async ({ backend, openPhone }) => {
  const fixture = await createJobFixture(backend, { status: 'done_pending' });
  const author = await openPhone(fixture.author);
  await author.tapRow('Confirm 2 h');
  await author.tap('Dispute the hours');
  await author.fill({ 'What went wrong?': 'It took one hour', 'Hours you think are fair': '1' });
  await author.tap('Send dispute');

  const helper = await openPhone(fixture.helper);
  await helper.tapRow("Answer author's dispute");
  await helper.tap('Give your side');
  await helper.fill({ 'What happened, in your words': 'I cleared up too' });
  await helper.tap('Send answer');

  const admin = await openPhone(fixture.admin);
  await admin.tapRow('4 members', 'Timebank settings', 'Disputes', fixture.job.title);
  await admin.expectText('It took one hour', 'I cleared up too');
  await admin.tap('Settle dispute');
  await admin.fill({ 'Hours to award': '1:30', 'Note for both people': 'Halfway' });
  await admin.tap('Send decision');
  await helper.expectText('You earned 1.5 h');
  await author.expectText('1.5 h paid to helper', 'Halfway');
});

test("an admin's correction appears on the payer's receipt", async ({ backend, openPhone }) => {
  const fixture = await createJobFixture(backend, { status: 'completed' });
  const admin = await openPhone(fixture.admin);
  await admin.tapRow('4 members', 'Timebank settings', 'Payments', fixture.job.title);
  await admin.tap('Correct this payment');
  await admin.fill({ 'Hours to return': '0,5', Reason: 'Logged too long' });
  await admin.tap('Return the hours');

  const author = await openPhone(fixture.author);
  await author.tap('Wallet');
  await author.tapRow('Balance −2');
  await author.expectText('Logged too long', '1.5 h');
});

test('a job confirms itself after seven days, while the helper watches', async ({
  backend,
  openPhone,
}) => {
  const { helper, job } = await createJobFixture(backend, { status: 'done_pending' });
  const phone = await openPhone(helper);
  await phone.tap('My jobs', 'Helping');
  await phone.tapRow(job.title);
  await phone.expectText('Waiting for author');
  await backend.advanceClock(7 * DAY_MS);
  await phone.expectText('You earned 2 h');
});

test('an overdue author sees what is missing', async ({ backend, openPhone }) => {
  const { author } = await createJobFixture(backend, { status: 'done_pending', authorDebt: 4 });
  await backend.advanceClock(7 * DAY_MS);
  const phone = await openPhone(author);
  await phone.tapRow('You owe helper 2 h');
  await phone.expectText('You need 1 h more.');
});

test('a member found by skill is hired and accepts with a note', async ({ backend, openPhone }) => {
  const timebank = await backend.createTimebank(['Ana', 'Ben']);
  await timebank.ben.patch('/me', { skills: ['Jardinería'] });
  const ana = await openPhone(timebank.ana);
  await ana.tapRow(timebank.community.name, '3 members');
  await ana.fill({ 'Search by name or skill': 'gardening' });
  await ana.expectNoText('Ana');
  await ana.tapRow('Ben');
  await ana.tap('Ask for help', 'Tidy my garden', 'Publish');

  const ben = await openPhone(timebank.ben);
  await ben.tapRow('Ana asks for your help');
  await ben.tap('Add a note');
  await ben.fill({ 'Note for Ana (optional)': 'Saturday suits me' });
  await ben.tapInSheet('Accept');
  await ana.expectText('Saturday suits me');
});

test('"Ask again" repeats a past job with the same helper', async ({ backend, openPhone }) => {
  const { author, job } = await createJobFixture(backend, { status: 'completed' });
  const phone = await openPhone(author);
  await phone.tap('My jobs', 'Past');
  await phone.tapRow(job.title);
  await phone.tap('Ask again', 'Publish');
  await phone.expectText('Nobody has offered yet. helper was invited.', job.title);
});

test('a wallet at zero still lists its entries, and exports them', async ({
  backend,
  openPhone,
}) => {
  const { community, author, helper } = await createJobFixture(backend, { status: 'completed' });
  await payHours(community, { payer: helper, recipient: author, hours: 2, title: 'Jardinería' });
  const phone = await openPhone(author);
  await phone.tap('Wallet');
  await phone.expectText('Balance 0', 'Balance −2');

  const downloadPromise = phone.page.waitForEvent('download');
  await phone.tap('Export CSV');
  const csv = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(csv).toMatch(/^\ufeffDate,[^]*Jardinería/);
});
