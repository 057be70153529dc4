import { platform } from '../services/platform.js';
import { startRealtime } from '../services/realtime.js';
import { enqueueMessage, useOutboxStore } from '../stores/outboxStore.js';

let sockets;
let stopRealtime;

beforeEach(() => {
  jest.clearAllTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  sockets = [];
  platform.apiUrl = '';
  platform.createSocket = () => {
    const sentFrames = [];
    sockets.push({
      createdAt: Date.now(),
      sentFrames,
      send: (data) => sentFrames.push(JSON.parse(data)),
      close: () => {},
    });
    return sockets.at(-1);
  };
  useOutboxStore.setState({ messages: [] });
  for (const body of ['First', 'Second']) enqueueMessage({ conversationId: 'chat', body });
  stopRealtime = startRealtime('token');
});

afterEach(() => stopRealtime());

const listSentText = (socket) => socket.sentFrames.flatMap((frame) => frame.body ?? []);

test('reconnection backs off exponentially, up to 30 seconds', () => {
  for (let failure = 0; failure < 8; failure += 1) {
    sockets.at(-1).onclose({ code: 1006 });
    jest.advanceTimersToNextTimer();
  }
  const delays = sockets
    .slice(1)
    .map((socket, index) => socket.createdAt - sockets[index].createdAt);
  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('a socket that stops answering pings is replaced', () => {
  sockets[0].onopen();
  jest.advanceTimersByTime(41_000);
  expect(sockets).toHaveLength(2);
});

test('an unacknowledged message is resent before the next one is sent', () => {
  sockets[0].onopen();
  jest.advanceTimersByTime(3000);
  expect(listSentText(sockets[0])).toEqual(['First', 'First']);
});

test('a refused message is not retried and does not block the next', () => {
  const [socket] = sockets;
  socket.onopen();
  socket.onmessage({
    data: JSON.stringify({ type: 'message.refused', id: socket.sentFrames[0].id, code: 'blocked' }),
  });
  jest.advanceTimersByTime(3000);
  expect(listSentText(socket)).toEqual(['First', 'Second', 'Second']);
});
