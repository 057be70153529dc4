import { useOutboxStore } from '../stores/outboxStore.js';

const MIN_RESEND_DELAY_MS = 3000;
const MAX_RESEND_DELAY_MS = 60_000;

/**
 * Sends the oldest message in the outbox, and resends it with backoff until it leaves. Sending one
 * at a time keeps the order when the server fails to store one.
 */
export function startOutboxSender(sendFrame) {
  let sentMessageId;
  let resendTimer;

  function findNextMessage() {
    return useOutboxStore.getState().messages.find((message) => !message.refusalCode);
  }

  function sendNextMessage(resendDelayMs = MIN_RESEND_DELAY_MS) {
    clearTimeout(resendTimer);
    const message = findNextMessage();
    sentMessageId = message?.id;
    if (!message || !sendFrame({ type: 'message.send', ...message })) return;

    const nextDelayMs = Math.min(2 * resendDelayMs, MAX_RESEND_DELAY_MS);
    resendTimer = setTimeout(() => sendNextMessage(nextDelayMs), resendDelayMs);
  }

  const unsubscribe = useOutboxStore.subscribe(() => {
    if (findNextMessage()?.id !== sentMessageId) sendNextMessage();
  });

  function stopSender() {
    clearTimeout(resendTimer);
    unsubscribe();
  }

  return { sendNextMessage, stop: stopSender };
}
