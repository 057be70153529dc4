import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { useConnectionStore } from '../stores/connectionStore.js';
import { platform } from './platform.js';

/** Keeps the connection store current. Returns the function that stops. */
export function watchConnectivity() {
  NetInfo.configure({
    // The default is a Google address, and what matters is whether the API answers.
    reachabilityUrl: `${platform.apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200 || response.status === 429,
    useNativeReachability: false,
  });
  const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Both are null until they are known.
    useConnectionStore.setState({
      isOffline: isConnected === false || isInternetReachable === false,
    });
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    useConnectionStore.setState({ isInForeground: appState !== 'background' });
    // iOS delivers no network changes to a suspended app.
    if (appState === 'active') NetInfo.refresh();
  });

  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}
