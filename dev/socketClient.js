import { once } from 'node:events';
import { WebSocket } from 'ws';

const FRAME_TIMEOUT_MS = 5000;

/** Opens `/ws` as `member`. The backend closes the socket when it stops. */
export async function openSocket(backend, member) {
  const socket = new WebSocket(`${backend.url.replace('http', 'ws')}/ws`, ['bearer', member.token]);
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(data)));
  const closeCode = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');

  /** Removes and returns the oldest frame of `type`, waiting for one if necessary. */
  async function takeFrame(type) {
    const signal = AbortSignal.timeout(FRAME_TIMEOUT_MS);
    const findIndex = () => frames.findIndex((frame) => frame.type === type);
    while (findIndex() === -1) await once(socket, 'message', { signal });
    return frames.splice(findIndex(), 1)[0];
  }

  return {
    frames,
    closeCode,
    takeFrame,
    close: () => socket.close(),
    sendData: (data) => socket.send(data),
    sendFrame: (frame) => socket.send(JSON.stringify(frame)),
  };
}
