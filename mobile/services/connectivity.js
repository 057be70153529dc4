import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { apiClient } from '../api/apiClient.js';
import { useConnectionStore } from '../stores/connectionStore.js';

const PROBE_RETRY_DELAY_MS = 4000;
const PROBE_TIMEOUT_MS = 8000;

/** Decides whether the app is offline by asking the API, and keeps asking while it does not answer. */
function createHealthProbe() {
  let retryTimer;
  let activeProbe = null;

  function cancelProbe() {
    clearTimeout(retryTimer);
    activeProbe = null;
  }

  async function runProbe() {
    if (activeProbe) return;
    clearTimeout(retryTimer);
    const probe = apiClient.get('/health', { timeout: PROBE_TIMEOUT_MS }).then(
      () => true,
      ({ status }) => status < 500,
    );
    activeProbe = probe;
    const isReachable = await probe;
    if (activeProbe !== probe) return;

    activeProbe = null;
    useConnectionStore.setState({ isOffline: !isReachable });
    if (!isReachable) retryTimer = setTimeout(runProbe, PROBE_RETRY_DELAY_MS);
  }

  return { run: runProbe, cancel: cancelProbe };
}

/** Keeps the connection store current. Returns the function that stops. */
export function watchConnectivity() {
  const healthProbe = createHealthProbe();

  // NetInfo's own check pings Google, and stays false on a network that Android has not validated.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const removeNetInfoListener = NetInfo.addEventListener(({ isConnected }) => {
    healthProbe.cancel();
    if (isConnected === false) useConnectionStore.setState({ isOffline: true });
    else healthProbe.run();
  });

  const interceptorId = apiClient.interceptors.response.use(null, (error) => {
    if (error.code === 'network') healthProbe.run();
    throw error;
  });

  function handleAppState(appState) {
    useConnectionStore.setState({ isInForeground: appState !== 'background' });
    // iOS delivers no network changes to a suspended app.
    if (appState === 'active') healthProbe.run();
  }
  // Android can recreate the activity while the store keeps its previous value.
  handleAppState(AppState.currentState);
  const appStateSubscription = AppState.addEventListener('change', handleAppState);

  return () => {
    healthProbe.cancel();
    removeNetInfoListener();
    apiClient.interceptors.response.eject(interceptorId);
    appStateSubscription.remove();
  };
}
