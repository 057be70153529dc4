import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import BannerHost from './components/common/BannerHost.js';
import CrashBoundary from './components/common/CrashBoundary.js';
import { useSessionServices } from './hooks/useSessionServices.js';
import RootNavigator from './navigation/RootNavigator.js';
import { watchConnectivity } from './services/connectivity.js';
import { applyLanguagePreference } from './services/i18n.js';
import { watchInvitationLinks } from './services/invitationLinks.js';
import { platform } from './services/platform.js';
import { restoreSession } from './services/session.js';
import { hydrateStores } from './stores/createPersistedStore.js';
import { loadFonts } from './styles/loadFonts.js';

async function restoreDeviceState() {
  await hydrateStores();
  applyLanguagePreference();
  await restoreSession();
}

function RunningApp() {
  useEffect(() => watchConnectivity(), []);
  useEffect(() => watchInvitationLinks(), []);
  useEffect(() => SplashScreen.hide(), []);
  useSessionServices();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <CrashBoundary>
          <RootNavigator />
        </CrashBoundary>
        <BannerHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Returns the root component. services/platform.js lists the `platformParts`. */
export function createApp(platformParts) {
  Object.assign(
    platform,
    { createSocket: (url, protocols) => new WebSocket(url, protocols) },
    platformParts,
  );
  SplashScreen.preventAutoHideAsync();

  return function App() {
    const [isReady, setIsReady] = useState(false);
    useEffect(() => {
      // A font or keychain failure must not leave the splash screen up.
      Promise.allSettled([loadFonts(), restoreDeviceState()]).then(() => setIsReady(true));
    }, []);
    return isReady && <RunningApp />;
  };
}
