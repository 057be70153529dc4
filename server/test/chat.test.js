import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createChatFixture } from '@manita/dev/fixtures/chatFixture.js';
import { createJobFixture } from '@manita/dev/fixtures/jobFixture.js';
import { makeFriends } from '@manita/dev/scenarios.js';
import { openSocket } from '@manita/dev/socketClient.js';
import { startBackend } from '@manita/dev/startBackend.js';
import { SESSION_ENDED_CLOSE_CODE } from '@manita/rules/socket.js';
import { range } from 'es-toolkit';
import { EVENT_CHANNEL } from '../realtime/eventPublisher.js';
import { assertError, assertProperties } from './support/assertions.js';
import { fetchAllPages, listValues, sendConcurrently } from './support/requests.js';
import { startTestBackend } from './support/testBackend.js';

const backend = await startTestBackend();
const createFixture = (options) => createChatFixture(backend, options);

test('a message reaches the recipient with an unread count', async () => {
  const { sender, recipient, conversationId, sendText } = await createFixture();
  assertProperties(await sendText(sender, 'Hi'), {
    body: 'Hi',
    senderId: sender.id,
    conversationId,
  });
  assertProperties(await recipient.socket.takeFrame('unread.count'), { count: 1, unreadCount: 1 });
  assert.deepEqual(await listValues(recipient, '/conversations', 'unreadCount'), [1]);
});

test('reading tells the sender and clears the unread count', async () => {
  const { sender, recipient, conversationId, sendText } = await createFixture();
  await sendText(sender, 'Hi');
  recipient.socket.sendFrame({ type: 'message.read', conversationId });
  assertProperties(await sender.socket.takeFrame('message.read'), {
    conversationId,
    readerId: recipient.id,
  });
  assert.deepEqual(await listValues(recipient, '/conversations', 'unreadCount'), [0]);
});

test('a resent id is acknowledged and stored once', async () => {
  const { sender, conversationId, buildFrame } = await createFixture();
  const frame = buildFrame('Once');
  for (let attempt = 0; attempt < 3; attempt += 1) {
    sender.socket.sendFrame(frame);
    assert.equal((await sender.socket.takeFrame('message.new')).id, frame.id);
  }
  assert.deepEqual(await listValues(sender, `/conversations/${conversationId}/messages`, 'body'), [
    'Once',
  ]);
});

test('a burst is delivered and paged in order', async () => {
  const { sender, recipient, conversationId, buildFrame } = await createFixture();
  const bodies = range(30).map(String);
  for (const body of bodies) sender.socket.sendFrame(buildFrame(body));
  for (const body of bodies) {
    assert.equal((await recipient.socket.takeFrame('message.new')).body, body);
  }
  const history = await fetchAllPages(
    recipient,
    `/conversations/${conversationId}/messages?limit=7`,
  );
  assert.deepEqual(history.map(({ body }) => body).reverse(), bodies);
});

test('2,000 emoji reach a socket on another server process', async (testContext) => {
  const recipientBackend = await startBackend({ databaseUrl: backend.databaseUrl });
  testContext.after(recipientBackend.stop);
  const { sender, sendText } = await createFixture({ recipientBackend });
  const body = '🙌'.repeat(2000);
  assert.equal((await sendText(sender, body)).body, body);
});

for (const [description, body] of Object.entries({ blank: ' \n ', 'too long': 'a'.repeat(2001) })) {
  test(`a message that is ${description} is refused by id`, async () => {
    const { sender, buildFrame } = await createFixture();
    const frame = buildFrame(body);
    sender.socket.sendFrame(frame);
    assertProperties(await sender.socket.takeFrame('message.refused'), {
      id: frame.id,
      code: 'validation_failed',
    });
  });
}

test('both people open the same conversation', async () => {
  const { sender, recipient, conversationId } = await createFixture();
  assert.equal((await recipient.post('/conversations', { userId: sender.id })).id, conversationId);
});

test('strangers cannot open a chat until they are friends', async () => {
  const [member, stranger] = await sendConcurrently(2, () => backend.createMember());
  const openChat = () => member.request('post', '/conversations', { userId: stranger.id });
  assertError(await openChat(), 'chat_not_allowed');
  await makeFriends(member, stranger);
  assert.equal((await openChat()).status, 200);
});

const CHAT_ENDINGS = {
  chat_not_allowed: ({ community, recipient }) =>
    recipient.post(`/communities/${community.id}/leave`),
  blocked: ({ sender, recipient }) => recipient.post('/blocks', { userId: sender.id }),
};
for (const [code, endChat] of Object.entries(CHAT_ENDINGS)) {
  test(`a chat turns read-only with ${code}`, async () => {
    const fixture = await createFixture();
    const { sender, conversationId, buildFrame, sendText } = fixture;
    await sendText(sender, 'Before');
    await endChat(fixture);
    sender.socket.sendFrame(buildFrame('After'));
    assert.equal((await sender.socket.takeFrame('message.refused')).code, code);
    assert.deepEqual(
      await listValues(sender, `/conversations/${conversationId}/messages`, 'body'),
      ['Before'],
    );
  });
}

test('a job event reaches the helper live', async () => {
  const { author, helper, job, sendAction } = await createJobFixture(backend, {
    status: 'done_pending',
  });
  const socket = await openSocket(backend, helper);
  await sendAction(author, 'confirm');
  // The fixture's own event may still be in flight when the socket opens.
  let { activity } = await socket.takeFrame('activity.new');
  if (activity.type === 'job_chosen') ({ activity } = await socket.takeFrame('activity.new'));
  assert.deepEqual([activity.type, activity.post.id, activity.hours], ['job_paid', job.id, 2]);
});

test('an unknown token cannot open a socket', async () => {
  await assert.rejects(openSocket(backend, { token: 'unknown' }), /401/);
});

for (const [method, path] of [
  ['post', '/auth/sign-out'],
  ['delete', '/me'],
]) {
  test(`${method} ${path} closes the socket`, async () => {
    const { sender } = await createFixture();
    await sender[method](path);
    assert.equal(await sender.socket.closeCode, SESSION_ENDED_CLOSE_CODE);
  });
}

test('after the LISTEN connection drops, clients reconnect and delivery resumes', async () => {
  const { recipient } = await createFixture();
  await backend.db.raw(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = '${EVENT_CHANNEL}'`);
  assert.equal(await recipient.socket.closeCode, 1012);

  const { sender, sendText } = await createFixture();
  assert.equal((await sendText(sender, 'Back')).body, 'Back');
});
