import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createJob, payHours } from '@manita/dev/scenarios.js';
import { range } from 'es-toolkit';
import { assertFieldError, assertProperties } from './support/assertions.js';
import { startTestBackend } from './support/testBackend.js';

const backend = await startTestBackend();

test('a home location is stored to 3 decimals', async () => {
  const member = await backend.createMember('Ana', { homeLat: 37.389167, homeLng: -5.984459 });
  assertProperties(await member.get('/me'), { homeLat: 37.389, homeLng: -5.984 });
});

test('PATCH /me ignores fields that are not part of the profile', async () => {
  const member = await backend.createMember();
  const profile = await member.patch('/me', {
    id: randomUUID(),
    pushToken: 'x',
    actorId: randomUUID(),
  });
  assertProperties(profile, { id: member.id, pushToken: null });
});

const INVALID_PROFILES = [
  ['displayName', { displayName: 'A' }],
  ['displayName', { displayName: 'a'.repeat(41) }],
  ['displayName', { displayName: 'Former member' }],
  ['bio', { bio: 'a'.repeat(301) }],
  ['skills', { skills: range(21).map(String) }],
  ['homeLng', { homeLat: 10 }],
  ['language', { language: 'fr' }],
];
for (const [fieldName, profile] of INVALID_PROFILES) {
  test(`PATCH /me refuses ${JSON.stringify(profile).slice(0, 40)}`, async () => {
    const member = await backend.createMember();
    assertFieldError(await member.request('patch', '/me', profile), fieldName);
  });
}

test("another member's profile has no coordinates or sign-in identity", async () => {
  const member = await backend.createMember('Ana', { homeLat: 77.777, homeLng: 88.888 });
  const viewer = await backend.createMember();
  const profileText = JSON.stringify(await viewer.get(`/users/${member.id}`));
  assert.doesNotMatch(profileText, new RegExp(`77\\.777|88\\.888|${member.subject}|balance`));
});

test('a profile counts the jobs completed as helper', async () => {
  const { community, admin, helper } = await backend.createTimebank(['helper']);
  await payHours(community, { payer: admin, recipient: helper, hours: 1 });
  await createJob(community, { author: admin, helper, status: 'done_pending' });
  assertProperties(await admin.get(`/users/${helper.id}`), { completedJobsCount: 1 });
});

test('a profile hides membership of an approval community from outsiders', async () => {
  const { admin, member } = await backend.createTimebank(['member'], { joinMode: 'approval' });
  const outsider = await backend.createMember();
  assert.equal((await admin.get(`/users/${member.id}`)).communities.length, 1);
  assert.equal((await outsider.get(`/users/${member.id}`)).communities.length, 0);
});
