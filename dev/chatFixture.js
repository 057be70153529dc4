import { randomUUID } from 'node:crypto';
import { openSocket } from './testSocket.js';

/** Creates a conversation between two members of a timebank, each with an open `socket`. */
export async function createChatFixture(backend, { recipientBackend = backend } = {}) {
  const timebank = await backend.createTimebank(['sender', 'recipient']);
  const sender = { ...timebank.sender, socket: await openSocket(backend, timebank.sender) };
  const recipient = {
    ...timebank.recipient,
    socket: await openSocket(recipientBackend, timebank.recipient),
  };
  const { id: conversationId } = await sender.post('/conversations', { userId: recipient.id });

  const buildFrame = (body) => ({ type: 'message.send', id: randomUUID(), conversationId, body });

  /** Sends a message and waits until both people have received it. */
  async function sendText(author, body) {
    author.socket.sendFrame(buildFrame(body));
    await sender.socket.takeFrame('message.new');
    return recipient.socket.takeFrame('message.new');
  }

  return { ...timebank, sender, recipient, conversationId, buildFrame, sendText };
}
