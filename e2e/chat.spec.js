import { createChatFixture } from '@manita/dev/fixtures/chatFixture.js';
import { expect } from '@playwright/test';
import { test } from './support/fixtures.js';

async function sendMessage(phone, text) {
  await phone.fill({ 'Write a message': text });
  await phone.tap('Send');
}

async function openChat(backend, openPhone) {
  const fixture = await createChatFixture(backend);
  await fixture.sendText(fixture.recipient, 'Hello');
  const phone = await openPhone(fixture.sender);
  await phone.openTab('Chats');
  await phone.tapRow('Hello');
  return { ...fixture, phone, messagesPath: `/conversations/${fixture.conversationId}/messages` };
}

test('messages written offline survive a restart and are delivered once, in order', async ({
  backend,
  openPhone,
}) => {
  const { phone, recipient, messagesPath } = await openChat(backend, openPhone);
  await phone.waitUntilCached(messagesPath);
  await phone.setOffline(true);
  await phone.expectText('Offline');
  await sendMessage(phone, 'First');
  await sendMessage(phone, 'Second');
  await expect(phone.findText('Waiting to send')).toHaveCount(2);

  await phone.page.goto('about:blank');
  await phone.setOffline(false);
  await phone.page.goto(backend.appUrl);
  await phone.openTab('Chats');
  await phone.tapRow('You: Second');
  await phone.expectNoText('Waiting to send');
  expect((await recipient.get(messagesPath)).items.map(({ body }) => body)).toEqual([
    'Second',
    'First',
    'Hello',
  ]);
});

test('reconnecting catches up on missed messages', async ({ backend, openPhone }) => {
  const { phone, recipient, sendText } = await openChat(backend, openPhone);
  await phone.setOffline(true);
  await phone.expectText('Offline');
  await sendText(recipient, 'Missed');
  await phone.setOffline(false);
  await phone.expectText('Missed');
});

test('the tick turns to read when the other person opens the chat', async ({
  backend,
  openPhone,
}) => {
  const { phone, recipient } = await openChat(backend, openPhone);
  await sendMessage(phone, 'Are you there?');
  await expect(phone.page.getByRole('img', { name: 'Sent' })).toBeVisible();

  const otherPhone = await openPhone(recipient);
  await otherPhone.tap('Chats (1)');
  await otherPhone.tapRow('Are you there?');
  await expect(phone.page.getByRole('img', { name: 'Read' })).toBeVisible();
});

test('a refused message keeps its text and says why', async ({ backend, openPhone }) => {
  const { phone, sender, recipient } = await openChat(backend, openPhone);
  await phone.setOffline(true);
  await phone.expectText('Offline');
  await sendMessage(phone, 'Too late');
  await recipient.post('/blocks', { userId: sender.id });
  await phone.setOffline(false);
  await phone.expectText('Not sent', 'Too late');
});

test('a banner announces a message, unless notifications are off', async ({
  backend,
  openPhone,
}) => {
  const { phone, recipient, sendText } = await openChat(backend, openPhone);
  await recipient.socket.takeFrame('message.read');
  await phone.tap('Back', 'Home');
  await sendText(recipient, 'With a banner');
  await expect(phone.page.getByRole('status')).toContainText('With a banner');

  await phone.tap('Dismiss', 'Settings', 'Notifications', 'Back');
  await sendText(recipient, 'Without a banner');
  await expect(phone.findControl('Chats (2)')).toBeVisible();
  expect(await phone.page.getByRole('status').count()).toBe(0);
});

test('a friend request is sent from a profile and accepted', async ({ backend, openPhone }) => {
  const { phone, recipient } = await openChat(backend, openPhone);
  await phone.tap('View profile', 'Add friend');
  const otherPhone = await openPhone(recipient);
  await otherPhone.tap('Chats', 'Friends (1)', 'Accept request');
  await phone.expectText("You're friends.");
});

test('blocking makes the chat read-only until the member is unblocked', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await openChat(backend, openPhone);
  await phone.tap('View profile');
  await phone.tapAndConfirm('Block');
  await phone.tap('Back');
  await phone.expectText("You and this member can't contact each other");
  await phone.tap('View profile', 'Unblock', 'Message');
  await expect(phone.findField('Write a message')).toBeVisible();
});
