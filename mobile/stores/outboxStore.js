import { randomUUID } from 'expo-crypto';
import { createPersistedStore } from './createPersistedStore.js';

/** Messages that the server has not acknowledged, oldest first. */
export const useOutboxStore = createPersistedStore('outbox', { messages: [] });

export function enqueueMessage({ conversationId, body }) {
  const message = { id: randomUUID(), conversationId, body };
  useOutboxStore.setState(({ messages }) => ({ messages: [...messages, message] }));
}

export function removeFromOutbox(messageId) {
  useOutboxStore.setState(({ messages }) => ({
    messages: messages.filter(({ id }) => id !== messageId),
  }));
}

/** A refused message is never resent, but keeps its text until its author discards it. */
export function markMessageRefused({ id, code }) {
  useOutboxStore.setState(({ messages }) => ({
    messages: messages.map((message) =>
      message.id === id ? { ...message, refusalCode: code } : message,
    ),
  }));
}
