import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fetchAllPages } from './support/requests.js';
import { startTestBackend } from './support/testBackend.js';

const backend = await startTestBackend();
const member = await backend.createMember();

async function findPlaces(query) {
  const { items } = await member.get(`/places?${new URLSearchParams(query)}`);
  return items.map(({ name, region, country }) => `${name}, ${region}, ${country}`);
}

const FIRST_RESULTS = {
  Sevilla: 'Sevilla, Andalusia, Spain',
  Seville: 'Sevilla, Andalusia, Spain',
  '  sevi ': 'Sevilla, Andalusia, Spain',
  malaga: 'Málaga, Andalusia, Spain',
  MÁLAGA: 'Málaga, Andalusia, Spain',
  'Nueva York': 'New York City, New York, United States',
  'Ciudad de México': 'Mexico City, Mexico City, Mexico',
  'A Coruña': 'A Coruña, Galicia, Spain',
  'St. Louis': 'St. Louis, Missouri, United States',
  'Springfield, IL': 'Springfield, Illinois, United States',
  'springfield il': 'Springfield, Illinois, United States',
  'Córdoba (España)': 'Córdoba, Andalusia, Spain',
  'San Sebastian': 'Donostia / San Sebastián, Basque Country, Spain',
  Potes: 'Potes, Cantabria, Spain',
  'Zahara de la Sierra': 'Zahara, Andalusia, Spain',
  Москва: 'Moscow, Moscow, Russia',
};
for (const [q, expectedPlace] of Object.entries(FIRST_RESULTS)) {
  test(`"${q}" finds ${expectedPlace} first`, async () => {
    assert.equal((await findPlaces({ q }))[0], expectedPlace);
  });
}

for (const q of ['', '%', 'zzzzqq', 'san zzzzqq']) {
  test(`"${q}" finds nothing`, async () => {
    assert.deepEqual(await findPlaces({ q }), []);
  });
}

test('regions and countries are named in the requested language', async () => {
  assert.equal(
    (await findPlaces({ q: 'Sevilla', language: 'es' }))[0],
    'Sevilla, Andalucía, España',
  );
});

test('coordinates find the nearest place first', async () => {
  assert.equal((await findPlaces({ lat: 43.154, lng: -4.62 }))[0], 'Potes, Cantabria, Spain');
});

test('pages of places join up without gaps', async () => {
  const { items } = await member.get('/places?q=springfield&limit=100');
  assert.deepEqual(await fetchAllPages(member, '/places?q=springfield&limit=7'), items);
});
