import { useEffect } from 'react';
import { startNotifications } from '../services/notifications.js';
import { startRealtime } from '../services/realtime.js';
import { useConnectionStore } from '../stores/connectionStore.js';
import { usePreferenceStore } from '../stores/preferenceStore.js';
import { useSessionStore } from '../stores/sessionStore.js';

/** Runs the socket and the notifications for as long as they can work. */
export function useSessionServices() {
  const token = useSessionStore((state) => state.token);
  const areNotificationsEnabled = usePreferenceStore((state) => state.areNotificationsEnabled);
  // The system kills the socket of a suspended app without a close event.
  const canConnect = useConnectionStore((state) => state.isInForeground && !state.isOffline);

  useEffect(() => {
    if (token && canConnect) return startRealtime(token);
  }, [token, canConnect]);

  useEffect(() => {
    if (token && areNotificationsEnabled) return startNotifications();
  }, [token, areNotificationsEnabled]);
}
