import { createJobFixture } from '@manita/dev/fixtures/jobFixture.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Modal } from 'react-native';
import { navigationRef } from '../navigation/navigationRef.js';
import {
  createTestBackend,
  renderApp,
  setAppState,
  setConnected,
  pressText,
  typeInto,
} from './support/renderApp.js';

const backend = createTestBackend();

async function openChat(transport = backend) {
  const { admin, ana } = await backend.createTimebank(['Ana']);
  const { id: conversationId } = await admin.post('/conversations', { userId: ana.id });
  await renderApp(transport, admin);
  await act(async () => navigationRef.navigate('Conversation', { conversationId }));
  return {
    listReceivedText: async () =>
      (await ana.get(`/conversations/${conversationId}/messages`)).items.map(({ body }) => body),
  };
}

test.each([
  ['1,5', 1.5],
  ['0,25', 0.25],
])('a job typed with "%s" hours is published with %d', async (text, estHours) => {
  const { community, admin } = await backend.createTimebank();
  await renderApp(backend, admin);
  await pressText('Ask for help', 'Walk my dog');
  await typeInto('Estimated hours', text);
  await pressText('Publish');
  await screen.findByText('Cancel job');
  expect((await admin.get(`/posts?communityId=${community.id}&kind=job`)).items).toMatchObject([
    { estHours },
  ]);
});

test("a tap on the native map sets a new community's centre", async () => {
  const founder = await backend.createMember();
  await renderApp(backend, founder);
  await pressText('Start a timebank');
  await typeInto('Name', 'Riverside Helpers');
  const nativeEvent = { coordinate: { latitude: 43.1544, longitude: -4.6206 } };
  await act(async () => fireEvent.press(screen.UNSAFE_getByType('MapView'), { nativeEvent }));
  await pressText('Start timebank');
  await screen.findByText('Board');
  expect((await founder.get('/home')).communities).toMatchObject([
    { centerLat: 43.154, centerLng: -4.621 },
  ]);
});

test('an unaffordable confirm shows "Not enough credits"', async () => {
  const { author, job } = await createJobFixture(backend, {
    status: 'done_pending',
    authorDebt: 4,
  });
  await renderApp(backend, author);
  await act(async () => navigationRef.navigate('JobProgress', { postId: job.id }));
  await pressText('Confirm hours', /^Pay 2/);
  expect(await screen.findByText('Not enough credits')).toBeOnTheScreen();
});

test("Android's back button closes a sheet, whose text is kept", async () => {
  const { other, job } = await createJobFixture(backend);
  await renderApp(backend, other);
  await pressText(job.title, 'Add a note');
  await typeInto(/^Note for/, 'Saturday');
  await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(screen.queryByLabelText(/^Note for/)).toBeNull();
  await pressText('Add a note');
  expect(screen.getByLabelText(/^Note for/)).toHaveDisplayValue('Saturday');
});

test('a link that cold-starts the app opens its community', async () => {
  const { community } = await backend.createTimebank();
  Linking.getInitialURL.mockResolvedValueOnce(`manita://communities/${community.id}`);
  await renderApp(backend, await backend.createMember());
  expect(await screen.findByRole('button', { name: 'Join' })).toBeOnTheScreen();
});

test('a message waits while offline, and is sent when NetInfo reports a connection', async () => {
  const { listReceivedText } = await openChat();
  await setConnected(false);
  await typeInto('Write a message', 'Later');
  await act(async () => fireEvent.press(screen.getByLabelText('Send')));
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();

  await setConnected(true);
  await screen.findByLabelText('Sent');
  expect(await listReceivedText()).toEqual(['Later']);
});

test('the socket is replaced when the app returns from the background', async () => {
  const createSocket = jest.fn(backend.createSocket);
  await openChat({ ...backend, createSocket });
  await setAppState('background');
  await setAppState('active');
  expect(createSocket).toHaveBeenCalledTimes(2);
});
