import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createJobFixture } from '@manita/dev/fixtures/jobFixture.js';
import { createJob } from '@manita/dev/scenarios.js';
import { assertBalance, assertError, assertPost, assertProperties } from './support/assertions.js';
import { fetchAllPages, listValues, sendConcurrently } from './support/requests.js';
import { startTestBackend } from './support/testBackend.js';

const backend = await startTestBackend();

async function createBoard() {
  const { community, admin, reader } = await backend.createTimebank(['reader']);
  const jobs = [
    { title: 'Podar un limonero', skills: ['Jardinería'] },
    { title: 'Move a sofa' },
    { title: 'Walk on stilts', skills: ['Circus'] },
    { title: 'Fix 100% of a laptop', skills: ['Computers'] },
    { title: 'Clases en Málaga' },
  ];
  for (const fields of jobs) {
    backend.clock.advance(1);
    await createJob(community, { author: admin, ...fields });
  }
  return { reader, path: `/posts?communityId=${community.id}&kind=job` };
}

for (const limit of [1, 2, 3, 20]) {
  test(`jobs that match the reader's skills come first, in pages of ${limit}`, async () => {
    const { reader, path } = await createBoard();
    await reader.patch('/me', { skills: ['gardening', 'CIRCUS'] });
    const jobs = await fetchAllPages(reader, `${path}&limit=${limit}`);
    assert.deepEqual(
      jobs.map((job) => job.title.split(' ')[0]),
      ['Walk', 'Podar', 'Clases', 'Fix', 'Move'],
    );
  });
}

const FILTERS = {
  'q=jardineria': ['Podar un limonero'],
  'q=gardening': ['Podar un limonero'],
  'q=MALAGA': ['Clases en Málaga'],
  'q=sofa move': ['Move a sofa'],
  'q=%25': [],
  'skill=Gardening': ['Podar un limonero'],
};
for (const [filter, expectedTitles] of Object.entries(FILTERS)) {
  test(`the board is filtered by ${filter}`, async () => {
    const { reader, path } = await createBoard();
    assert.deepEqual(await listValues(reader, `${path}&${filter}`, 'title'), expectedTitles);
  });
}

test("only members see a post's place", async () => {
  const { community, other, job } = await createJobFixture(backend, { placeText: '12 Mill Lane' });
  const outsider = await backend.createMember();
  for (const [viewer, placeText] of [
    [other, '12 Mill Lane'],
    [outsider, null],
  ]) {
    await assertPost(viewer, job, { placeText });
    assert.deepEqual(await listValues(viewer, `/posts?communityId=${community.id}`, 'placeText'), [
      placeText,
    ]);
  }
});

test('only the author and admins see the applicants', async () => {
  const fixture = await createJobFixture(backend);
  for (const [role, applicantCount] of Object.entries({
    author: 1,
    admin: 1,
    helper: undefined,
    other: undefined,
  })) {
    const { applicants } = await fixture[role].get(`/posts/${fixture.job.id}`);
    assert.equal(applicants?.length, applicantCount, role);
  }
});

test('an outsider cannot post', async () => {
  const { community } = await backend.createTimebank();
  await assert.rejects(
    createJob(community, { author: await backend.createMember() }),
    /membership_required/,
  );
});

test('a repeated id publishes one post', async () => {
  const { community, admin } = await backend.createTimebank();
  const id = randomUUID();
  await sendConcurrently(5, () => createJob(community, { author: admin, id }));
  assert.deepEqual(await listValues(admin, `/posts?communityId=${community.id}`, 'id'), [id]);
});

test('an edit changes only the content fields that it names', async () => {
  const { author, job } = await createJobFixture(backend, { skills: ['Gardening'] });
  const editedJob = await author.patch(`/posts/${job.id}`, { estHours: 3, status: 'completed' });
  assertProperties(editedJob, { estHours: 3, skills: ['Gardening'], status: 'open' });
});

test('an assigned job cannot be edited', async () => {
  const { author, job } = await createJobFixture(backend, { status: 'assigned' });
  assertError(await author.request('patch', `/posts/${job.id}`, { estHours: 1 }), 'wrong_state');
});

test('a job is unanswered until someone applies', async () => {
  const { community, admin, author } = await createJobFixture(backend);
  const unansweredJob = await createJob(community, { author });
  const path = `/communities/${community.id}/unanswered-jobs`;
  assert.deepEqual(await listValues(admin, path, 'id'), [unansweredJob.id]);
});

test('a removed post is gone for other members', async () => {
  const { admin, other, job } = await createJobFixture(backend);
  await admin.post(`/posts/${job.id}/remove`);
  assertError(await other.request('get', `/posts/${job.id}`), 'not_found');
});

test('removing a post keeps the hours owed payable', async () => {
  const { admin, author, helper, job, sendAction } = await createJobFixture(backend, {
    status: 'done_pending',
  });
  await admin.post(`/posts/${job.id}/remove`);
  await sendAction(author, 'confirm');
  await assertBalance(helper, 2);
});
