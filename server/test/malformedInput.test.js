import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createChatFixture } from '@manita/dev/fixtures/chatFixture.js';
import { createJob, payHours } from '@manita/dev/scenarios.js';
import { openSocket } from '@manita/dev/socketClient.js';
import { newPostSchema, POST_CONTENT_SCHEMAS } from '@manita/rules/posts.js';
import { pick } from 'es-toolkit';
import fc from 'fast-check';
import { routes } from '../http/routes.js';
import { clientEvents } from '../realtime/socketEvents.js';
import { getDatabaseDigest } from './support/databaseDigest.js';
import { startTestBackend } from './support/testBackend.js';

const backend = await startTestBackend();

const { community, admin, sender, conversationId, buildFrame } = await createChatFixture(backend);
await admin.post(`/communities/${community.id}/members/${sender.id}/promote`);
const job = await createJob(community, { author: sender, helper: admin });
const { transactionId } = await payHours(community, { payer: admin, recipient: sender, hours: 1 });

/** A valid value for each path parameter, query parameter and body field. */
const VALID_INPUT = {
  communityId: community.id,
  conversationId,
  transactionId,
  postId: job.id,
  photoId: randomUUID(),
  userId: admin.id,
  helperId: admin.id,
  id: randomUUID(),
  kind: 'job',
  role: 'asking',
  idToken: await backend.idTokenFor('unused'),
  hasAttended: true,
  joinMode: 'open',
  lastId: 1,
  lat: 1,
  lng: 1,
  centerLat: 1,
  centerLng: 1,
  radiusKm: 1,
  hours: 1,
  estHours: 1,
  actualHours: 1,
  name: 'Valid',
  title: 'Valid',
  subject: 'Valid',
  body: 'Valid',
  reason: 'Valid',
  answer: 'Valid',
};

/** No field accepts any of these. */
const MALFORMED_VALUES = [
  {},
  [[]],
  [null],
  1e300,
  -1e300,
  'a'.repeat(5000),
  'abc\0',
  'abc\ud800',
  ['abc\0'],
  ...fc.sample(fc.object({ maxDepth: 2 }), { seed: 6, numRuns: 3 }),
  ...fc.sample(fc.string({ unit: 'binary' }), { seed: 6, numRuns: 3 }).map((text) => `${text}\0`),
];

const encodeCursor = (sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url');

const MALFORMED_URL_PARTS = [
  '%00',
  '%ED%A0%80',
  '%',
  '-1',
  '1e400',
  '9'.repeat(30),
  'a'.repeat(5000),
  "'--",
  ...[
    [1e18],
    [2 ** 40],
    ['0000-01-01T00:00:00Z', job.id],
    ['2027-01-01T00:00:00+23:00', job.id],
    [1e-320, job.id],
    [{}],
  ].map(encodeCursor),
];

const MALFORMED_JSON = ['{', '{"a":}', 'null', '"text"', '[1]', '['.repeat(20_000)];

function listBodyFields(route) {
  // These two routes choose their schema by the kind of post.
  if (route.path === '/posts') return Object.keys(newPostSchema.options[0].shape);
  if (route.path === '/posts/:postId') return Object.keys(POST_CONTENT_SCHEMAS.job.shape);
  return Object.keys(route.body.shape);
}

function buildPath(route, overrides) {
  const input = { ...VALID_INPUT, ...overrides };
  const query = Object.entries(pick(input, Object.keys(route.query?.shape ?? {})));
  const path = route.path.replace(/:(\w+)/g, (_match, name) => input[name]);
  return `${path}?${query.map((pair) => pair.join('=')).join('&')}`;
}

async function assertWritesNothing(sendRequests) {
  const digestBefore = await getDatabaseDigest(backend);
  await sendRequests();
  assert.deepEqual(await getDatabaseDigest(backend), digestBefore);
}

for (const route of routes.filter(({ body }) => body)) {
  test(`${route.method} ${route.path} refuses malformed fields`, () =>
    assertWritesNothing(async () => {
      for (const fieldName of listBodyFields(route)) {
        for (const value of MALFORMED_VALUES) {
          const { status } = await sender.request(route.method, buildPath(route), {
            ...VALID_INPUT,
            [fieldName]: value,
          });
          assert.ok(
            status === 422 || status === 401,
            `${status} for ${fieldName}: ${JSON.stringify(value)}`,
          );
        }
      }
    }));

  test(`${route.method} ${route.path} refuses malformed JSON`, () =>
    assertWritesNothing(async () => {
      const headers = {
        authorization: `Bearer ${sender.token}`,
        'content-type': 'application/json',
      };
      for (const body of MALFORMED_JSON) {
        const { status } = await fetch(backend.url + buildPath(route), {
          method: route.method.toUpperCase(),
          headers,
          body,
        });
        assert.ok(status === 400 || status === 422, `${status} for ${body.slice(0, 20)}`);
      }
    }));
}

for (const route of routes.filter(({ path, query }) => query || path.includes(':'))) {
  test(`${route.method} ${route.path} survives malformed URL parameters`, () =>
    assertWritesNothing(async () => {
      const pathParameters = Array.from(route.path.matchAll(/:(\w+)/g), (match) => match[1]);
      for (const name of [...pathParameters, ...Object.keys(route.query?.shape ?? {})]) {
        for (const value of MALFORMED_URL_PARTS) {
          const { status } = await sender.request(
            route.method,
            buildPath(route, { [name]: value }),
          );
          assert.ok(status < 500, `${status} for ${name}: ${value.slice(0, 40)}`);
        }
      }
    }));
}

for (const [type, { schema }] of clientEvents) {
  test(`the socket survives malformed ${type} frames`, () =>
    assertWritesNothing(async () => {
      const socket = await openSocket(backend, sender);
      const malformedFrames = ['type', ...Object.keys(schema.shape)].flatMap((fieldName) =>
        MALFORMED_VALUES.map((value) => ({ ...buildFrame('Valid'), type, [fieldName]: value })),
      );
      malformedFrames.forEach(socket.sendFrame);
      MALFORMED_JSON.forEach(socket.sendData);
      socket.sendFrame({ type: 'ping' });
      await socket.takeFrame('pong');

      const refusals = socket.frames.filter(
        ({ code }) => code === 'bad_request' || code === 'validation_failed',
      );
      assert.equal(refusals.length, malformedFrames.length + MALFORMED_JSON.length);
    }));
}

test('a truncated multipart upload is refused', async () => {
  const headers = {
    authorization: `Bearer ${sender.token}`,
    'content-type': 'multipart/form-data; boundary=b',
  };
  const body = '--b\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\nabc';
  assert.equal(
    (await fetch(`${backend.url}/photos`, { method: 'POST', headers, body })).status,
    400,
  );
});
