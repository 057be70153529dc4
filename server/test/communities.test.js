import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createCommunity, createJob, payHours } from '@manita/dev/scenarios.js';
import { assertError, assertFieldError, assertProperties } from './support/assertions.js';
import { fetchAllPages, listValues, sendConcurrently } from './support/requests.js';
import { startTestBackend } from './support/testBackend.js';

const backend = await startTestBackend();
const founder = await backend.createMember('Founder');
const VALID_FIELDS = {
  name: 'Riverside',
  centerLat: 0,
  centerLng: 0,
  radiusKm: 10,
  joinMode: 'open',
};

function listNearbyNames(lat, lng, radius) {
  return listValues(founder, `/communities?lat=${lat}&lng=${lng}&radius=${radius}`, 'name');
}

test('the founder is the only member and the admin', async () => {
  assertProperties(await createCommunity(founder), {
    memberCount: 1,
    membership: { role: 'admin', status: 'active' },
  });
});

test('moving the centre updates the town', async () => {
  const { id } = await createCommunity(founder);
  const community = await founder.patch(`/communities/${id}`, {
    centerLat: 43.154,
    centerLng: -4.62,
  });
  assert.equal(community.town, 'Potes');
});

test('an update keeps the fields that it omits', async () => {
  const { id } = await createCommunity(founder, { description: 'By the river' });
  const community = await founder.patch(`/communities/${id}`, { name: 'Renamed' });
  assertProperties(community, { name: 'Renamed', description: 'By the river' });
});

test('a repeated id creates one community', async () => {
  const fields = { id: randomUUID(), name: 'Once', centerLat: 10, centerLng: 10 };
  await sendConcurrently(5, () => createCommunity(founder, fields));
  assert.deepEqual(await listNearbyNames(10, 10, 5), ['Once']);
});

test("another founder's id is refused", async () => {
  const { id } = await createCommunity(founder);
  const otherMember = await backend.createMember();
  assertError(
    await otherMember.request('post', '/communities', { ...VALID_FIELDS, id }),
    'id_conflict',
  );
});

const INVALID_FIELDS = [
  ['name', 'ab'],
  ['name', 'a'.repeat(61)],
  ['name', 'abc\0'],
  ['description', 'a'.repeat(1001)],
  ['radiusKm', 0],
  ['radiusKm', 201],
  ['radiusKm', 1.5],
  ['centerLat', 91],
  ['centerLng', -181],
  ['joinMode', 'secret'],
  ['id', '123'],
];
for (const [fieldName, value] of INVALID_FIELDS) {
  test(`${fieldName} ${JSON.stringify(value).slice(0, 12)} is refused by name`, async () => {
    const reply = await founder.request('post', '/communities', {
      ...VALID_FIELDS,
      [fieldName]: value,
    });
    assertFieldError(reply, fieldName);
  });
}

const INVALID_PATHS = {
  communityId: '/communities/not-an-id',
  cursor: '/communities?lat=0&lng=0&cursor=abc',
  lat: '/communities?lat=&lng=0',
  limit: '/communities?lat=0&lng=0&limit=101',
};
for (const [fieldName, path] of Object.entries(INVALID_PATHS)) {
  test(`a malformed ${fieldName} is refused by name`, async () => {
    assertFieldError(await founder.request('get', path), fieldName, 'bad_request');
  });
}

test('nearby finds a community exactly when its area touches the circle', async () => {
  // One degree of latitude is 111.2 km.
  await createCommunity(founder, { name: 'Touches', centerLat: 21, centerLng: 20, radiusKm: 107 });
  await createCommunity(founder, { name: 'Short', centerLat: 21, centerLng: 20, radiusKm: 106 });
  assert.deepEqual(await listNearbyNames(20, 20, 5), ['Touches']);
});

test('nearby crosses the antimeridian', async () => {
  await createCommunity(founder, { name: 'Taveuni', centerLat: -16.8, centerLng: 179.95 });
  assert.deepEqual(await listNearbyNames(-16.8, -179.95, 5), ['Taveuni']);
});

test('a longitude of 1e-200 is found at 0', async () => {
  await createCommunity(founder, { name: 'Meridian', centerLat: 40, centerLng: 1e-200 });
  assert.deepEqual(await listNearbyNames(40, 0, 5), ['Meridian']);
});

test('nearby crosses a pole', async () => {
  await createCommunity(founder, { name: 'Pole', centerLat: -89.95, centerLng: 90 });
  assert.deepEqual(await listNearbyNames(-89.95, -90, 5), ['Pole']);
});

test('nearby pages by distance, including ties', async () => {
  for (const centerLat of [-30.2, -30, -30.1, -30.1, -30.1]) {
    await createCommunity(founder, { centerLat, centerLng: 25 });
  }
  const communities = await fetchAllPages(founder, '/communities?lat=-30&lng=25&limit=2');
  assert.deepEqual(
    communities.map(({ distanceKm }) => Math.round(distanceKm)),
    [0, 11, 11, 11, 22],
  );
});

test("the founder's checklist follows the data", async () => {
  const community = await createCommunity(founder);
  const path = `/communities/${community.id}`;
  const member = await backend.createMember();
  const steps = {
    invite: () => founder.post(`${path}/invitations`),
    firstJob: () => createJob(community, { author: founder }),
    firstMember: () => member.post(`${path}/join`),
    secondAdmin: () => founder.post(`${path}/members/${member.id}/promote`),
    firstExchange: () => payHours(community, { payer: member, recipient: founder, hours: 1 }),
  };
  for (const [stepName, completeStep] of Object.entries(steps)) {
    assert.equal((await founder.get(path)).checklist[stepName], false, stepName);
    await completeStep();
    assert.equal((await founder.get(path)).checklist[stepName], true, stepName);
  }
});

test('closing takes a community off the map', async () => {
  const { id } = await createCommunity(founder, { centerLat: 60, centerLng: 60 });
  await founder.post(`/communities/${id}/close`);
  assert.deepEqual(await listNearbyNames(60, 60, 5), []);
});

test('a community with other members cannot be closed', async () => {
  const { community, admin } = await backend.createTimebank(['member']);
  assertError(
    await admin.request('post', `/communities/${community.id}/close`),
    'community_not_empty',
  );
});

test('a community with an unpaid job cannot be closed', async () => {
  const { community, admin, helper } = await backend.createTimebank(['helper']);
  await createJob(community, { author: admin, helper, status: 'done_pending' });
  await helper.post(`/communities/${community.id}/leave`);
  assertError(
    await admin.request('post', `/communities/${community.id}/close`),
    'payments_pending',
  );
});

async function fetchInvitationPage(communityId, language) {
  const headers = { 'accept-language': language };
  return (await fetch(`${backend.url}/invite/${communityId}`, { headers })).text();
}

test("the invitation page links to the app in the reader's language", async () => {
  const { id } = await createCommunity(founder);
  const page = await fetchInvitationPage(id, 'es-MX,es;q=0.9');
  assert.ok(page.includes(`<a href="manita://communities/${id}">Abrir en Manita</a>`));
});

test('the invitation page is the same for a real and an unknown community', async () => {
  const { id } = await createCommunity(founder);
  const unknownId = randomUUID();
  const unknownPage = await fetchInvitationPage(unknownId, 'en');
  assert.equal(await fetchInvitationPage(id, 'en'), unknownPage.replace(unknownId, id));
});
