import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createChatFixture } from '@manita/dev/fixtures/chatFixture.js';
import { createExperience, createItem, makeFriends, payHours } from '@manita/dev/scenarios.js';
import { openSocket } from '@manita/dev/socketClient.js';
import { startTestBackend } from './support/testBackend.js';

const backend = await startTestBackend();

const {
  community,
  admin,
  sender: owner,
  recipient: partner,
  conversationId,
  buildFrame,
  sendText,
} = await createChatFixture(backend);
const member = await backend.createMember();
await member.post(`/communities/${community.id}/join`);
await admin.patch(`/communities/${community.id}`, { joinMode: 'approval' });
const { admin: outsider } = await backend.createTimebank();
const users = { outsider, member, admin, partner, owner };

await sendText(owner, 'Private');
await owner.post('/support', { subject: 'Private', body: 'Private' });
await owner.post('/blocks', { userId: outsider.id });
await makeFriends(owner, partner);
const { transactionId } = await payHours(community, { payer: owner, recipient: partner, hours: 1 });

async function createIds() {
  const startsAt = backend.getTimeInHours(48);
  const experience = await createExperience(community, { host: owner, startsAt, credits: 0 });
  await partner.post(`/posts/${experience.id}/book`);
  const item = await createItem(community, { author: owner, reservedFor: partner, credits: 0 });
  return {
    experience: experience.id,
    item: item.id,
    conversation: conversationId,
    payment: transactionId,
  };
}

/** Method, path, who is authorized, and the body. Everyone else gets 403 or 404. */
const ACCESS_TABLE = [
  ['get', '/conversations/:conversation', ['partner', 'owner']],
  ['get', '/conversations/:conversation/messages', ['partner', 'owner']],
  ['get', '/transactions/:payment', ['admin', 'partner', 'owner']],
  ['get', '/posts/:item', ['member', 'admin', 'partner', 'owner']],
  ['patch', '/posts/:experience', ['owner'], { title: 'Renamed' }],
  ['post', '/posts/:experience/book', ['member', 'admin', 'partner']],
  ['post', '/posts/:experience/unbook', ['partner']],
  ['get', '/posts/:experience/guests', ['owner']],
  ['post', '/posts/:experience/attendance', ['owner'], { userId: partner.id, hasAttended: true }],
  ['post', '/posts/:experience/cancel', ['owner']],
  ['post', '/posts/:experience/remove', ['admin']],
  ['post', '/posts/:item/reserve', ['owner'], { userId: partner.id }],
  ['post', '/posts/:item/unreserve', ['partner', 'owner']],
  ['post', '/posts/:item/received', ['partner']],
  ['post', '/posts/:item/cancel', ['owner']],
];
for (const [method, pathTemplate, expectedRoles, body] of ACCESS_TABLE) {
  test(`${method} ${pathTemplate} is for ${expectedRoles.join(', ')}`, async () => {
    const ids = await createIds();
    const path = pathTemplate.replace(/:(\w+)/, (_match, name) => ids[name]);
    const authorizedRoles = [];
    for (const [role, user] of Object.entries(users)) {
      const { status } = await user.request(method, path, body);
      if (status !== 403 && status !== 404) authorizedRoles.push(role);
    }
    assert.deepEqual(authorizedRoles, expectedRoles);
  });
}

for (const path of ['/wallet', '/support', '/conversations', '/friends', '/blocks']) {
  test(`${path} lists only the caller's own records`, async () => {
    assert.equal((await owner.get(path)).items.length, 1);
    assert.deepEqual((await admin.get(`${path}?userId=${owner.id}&actorId=${owner.id}`)).items, []);
  });
}

test("message.send is refused in another's conversation", async () => {
  const socket = await openSocket(backend, admin);
  socket.sendFrame(buildFrame('Intrusion'));
  assert.equal((await socket.takeFrame('message.refused')).code, 'not_found');
});

test("message.read is refused in another's conversation", async () => {
  const socket = await openSocket(backend, admin);
  socket.sendFrame({ type: 'message.read', conversationId });
  assert.equal((await socket.takeFrame('error')).code, 'not_found');
});

test("reusing the id of another's message does not reveal it", async () => {
  const { id } = await sendText(owner, 'Private');
  const ownConversation = await admin.post('/conversations', { userId: member.id });
  const socket = await openSocket(backend, admin);
  socket.sendFrame({ ...buildFrame('Probe'), id, conversationId: ownConversation.id });
  assert.deepEqual(await socket.takeFrame('message.refused'), {
    type: 'message.refused',
    id,
    code: 'id_conflict',
  });
});

test("a third person's socket receives nothing of a conversation", async () => {
  const socket = await openSocket(backend, admin);
  await sendText(owner, 'Private');
  socket.sendFrame({ type: 'ping' });
  await socket.takeFrame('pong');
  assert.deepEqual(
    socket.frames.filter((frame) => frame.conversationId),
    [],
  );
});
