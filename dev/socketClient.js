import { EventEmitter, once } from 'node:events';
import { WebSocket } from 'ws';

const FRAME_TIMEOUT_MS = 10_000;

/** Opens `/ws` as `member`, on a real or the fake backend. */
export async function openSocket(backend, member) {
  const { createSocket = (url, protocols) => new WebSocket(url, protocols) } = backend;
  const socket = createSocket(`${backend.url.replace('http', 'ws')}/ws`, ['bearer', member.token]);
  const frames = [];
  const arrivals = new EventEmitter();
  socket.onmessage = ({ data }) => arrivals.emit('frame', frames.push(JSON.parse(data)));
  const closeCode = new Promise((resolve) => {
    socket.onclose = ({ code }) => resolve(code);
  });
  await new Promise((resolve, reject) => {
    Object.assign(socket, { onopen: resolve, onerror: ({ error }) => reject(error) });
  });

  /** Removes and returns the oldest frame of `type`, waiting for one if necessary. */
  async function takeFrame(type) {
    const signal = AbortSignal.timeout(FRAME_TIMEOUT_MS);
    const findIndex = () => frames.findIndex((frame) => frame.type === type);
    while (findIndex() === -1) await once(arrivals, 'frame', { signal });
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
