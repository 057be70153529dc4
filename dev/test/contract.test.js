import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { DAY_MS } from '@manita/rules/time.js';
import { createApiClient } from '../apiClient.js';
import { createFakeBackend } from '../fake/createFakeBackend.js';
import { createChatFixture } from '../fixtures/chatFixture.js';
import { createJobFixture } from '../fixtures/jobFixture.js';
import { createMemberFactory } from '../fixtures/memberFactory.js';
import { createExperience } from '../scenarios.js';
import { startTemporaryBackend } from '../temporaryDatabase.js';

const realBackend = await startTemporaryBackend();
after(realBackend.stop);

const IN_TWO_DAYS = new Date(Date.now() + 2 * DAY_MS);

async function attemptJobAction(backend, { role, actionName, body, ...fixtureOptions }) {
  const fixture = await createJobFixture(backend, fixtureOptions);
  return fixture.sendAction(fixture[role], actionName, body);
}

async function attemptSecondBooking(backend, fields) {
  const { community, admin, first, second } = await backend.createTimebank(['first', 'second']);
  const { id } = await createExperience(community, {
    host: admin,
    startsAt: IN_TWO_DAYS,
    ...fields,
  });
  await first.request('post', `/posts/${id}/book`);
  return second.request('post', `/posts/${id}/book`);
}

/** The expected HTTP status and `code` or `status`, then the attempt. */
const JOB_CASES = [
  ['200 open', { role: 'other', actionName: 'accept' }],
  ['403 own_post', { role: 'author', actionName: 'accept' }],
  ['409 wrong_state', { role: 'other', actionName: 'accept', status: 'assigned' }],
  ['422 validation_failed', { role: 'author', actionName: 'choose' }],
  [
    '200 done_pending',
    { role: 'helper', actionName: 'done', status: 'assigned', body: { actualHours: 4 } },
  ],
  [
    '422 validation_failed',
    { role: 'helper', actionName: 'done', status: 'assigned', body: { actualHours: 4.25 } },
  ],
  ['403 forbidden', { role: 'helper', actionName: 'confirm', status: 'done_pending' }],
  [
    '200 completed',
    { role: 'author', actionName: 'confirm', status: 'done_pending', authorDebt: 3 },
  ],
  [
    '422 not_enough_credits',
    { role: 'author', actionName: 'confirm', status: 'done_pending', authorDebt: 3.25 },
  ],
  [
    '200 disputed',
    { role: 'author', actionName: 'dispute', status: 'done_pending', body: { reason: 'No' } },
  ],
];

const BOOKING_CASES = [
  ['200 full', { capacity: 2 }],
  ['409 full', { capacity: 1 }],
  ['422 not_enough_credits', { credits: 5.25 }],
];

/** Requests by an outsider of an approval community. */
const OUTSIDER_CASES = [
  ['422 validation_failed', () => ['post', '/communities', { name: 'ab' }]],
  ['404 not_found', () => ['post', `/communities/${randomUUID()}/join`]],
  [
    '403 membership_required',
    ({ community }) => ['get', `/posts?communityId=${community.id}&kind=job`],
  ],
  [
    '403 membership_required',
    ({ community }) => [
      'post',
      '/posts',
      { communityId: community.id, kind: 'job', title: 'Help', estHours: 1 },
    ],
  ],
  ['200 pending', ({ admin }) => ['post', '/friends', { userId: admin.id }]],
  ['404 not_found', () => ['post', '/friends', { userId: randomUUID() }]],
  ['200 open', () => ['post', '/support', { subject: 'Hello', body: 'A question' }]],
  ['422 validation_failed', () => ['post', '/support', { subject: 'Hello' }]],
  ['403 chat_not_allowed', ({ admin }) => ['post', '/conversations', { userId: admin.id }]],
];

const describeReply = ({ status, body }) => `${status} ${body.code ?? body.status}`;

for (const [backendName, transport] of Object.entries({
  real: realBackend,
  fake: createFakeBackend(),
})) {
  describe(`the ${backendName} backend`, () => {
    const backend = { ...transport, ...createMemberFactory(transport) };

    for (const [expected, attempt] of JOB_CASES) {
      test(`${attempt.actionName} by the ${attempt.role} gives ${expected}`, async () => {
        assert.equal(describeReply(await attemptJobAction(backend, attempt)), expected);
      });
    }

    for (const [expected, fields] of BOOKING_CASES) {
      test(`a second booking with ${JSON.stringify(fields)} gives ${expected}`, async () => {
        assert.equal(describeReply(await attemptSecondBooking(backend, fields)), expected);
      });
    }

    for (const [index, [expected, buildRequest]] of OUTSIDER_CASES.entries()) {
      test(`outsider request ${index} gives ${expected}`, async () => {
        const timebank = await backend.createTimebank([], { joinMode: 'approval' });
        const outsider = await backend.createMember();
        assert.equal(describeReply(await outsider.request(...buildRequest(timebank))), expected);
      });
    }

    test('a visitor is unauthenticated', async () => {
      assert.equal(
        describeReply(await createApiClient(backend).request('get', '/wallet')),
        '401 unauthenticated',
      );
    });

    test('nearby lists a joined community with its member count', async () => {
      const { member } = await backend.createTimebank(['member'], { centerLat: 10, centerLng: 10 });
      const { items } = await member.get('/communities?lat=10.1&lng=10&radius=5');
      assert.deepEqual(
        items.map(({ memberCount }) => memberCount),
        [2],
      );
    });

    test('a repeated confirm leaves one wallet entry', async () => {
      const { author, sendAction } = await createJobFixture(backend, { status: 'completed' });
      await sendAction(author, 'confirm');
      const { items } = await author.get('/wallet');
      assert.deepEqual(
        items.map(({ hours, balanceAfter }) => [hours, balanceAfter]),
        [[-2, -2]],
      );
    });

    test('a message raises the unread count, and reading clears it', async () => {
      const { sender, recipient, conversationId, sendText } = await createChatFixture(backend);
      await sendText(sender, 'Hi');
      assert.equal((await recipient.socket.takeFrame('unread.count')).count, 1);
      recipient.socket.sendFrame({ type: 'message.read', conversationId });
      assert.equal((await recipient.socket.takeFrame('unread.count')).count, 0);
    });

    test('an empty message is refused', async () => {
      const { sender, buildFrame } = await createChatFixture(backend);
      sender.socket.sendFrame(buildFrame(''));
      assert.equal((await sender.socket.takeFrame('message.refused')).code, 'validation_failed');
    });
  });
}
