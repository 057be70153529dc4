/**
 * The interface for push notifications. The app names no vendor, so a release hands in none.
 *
 * @typedef {object} PushService
 * @property {() => Promise<void>} register Starts delivery to this device.
 * @property {() => Promise<void>} unregister Stops it.
 * @property {(callback: (notification: { title, body, conversationId }) => void) => () => void} onReceive
 *   Subscribes to notifications that arrive while the app is open, and returns the unsubscriber.
 */

/** Registers a PushService. Returns the function that unregisters it. */
export function connectPushService(pushService, onNotification) {
  const unsubscribe = pushService.onReceive(onNotification);
  pushService.register();
  return () => {
    unsubscribe();
    pushService.unregister();
  };
}
