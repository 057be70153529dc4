import { addIncomingMessageListener } from '@manita/mobile/services/notifications.js';

/** A PushService that stores no token, and raises notifications from the chat events. */
export function createLocalPushService() {
  const callbacks = new Set();
  let removeListener;

  return {
    async register() {
      removeListener = addIncomingMessageListener((notification) =>
        callbacks.forEach((callback) => callback(notification)),
      );
    },
    async unregister() {
      removeListener();
    },
    onReceive(callback) {
      callbacks.add(callback);
      return () => callbacks.delete(callback);
    },
  };
}
