import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createApp } from './App.js';
import { deviceParts } from './device/deviceParts.js';
import { buildGoogleProvider } from './device/googleProvider.js';
import { startCrashReports } from './services/crashReports.js';

const { apiUrl, sentryDsn, google } = Constants.expoConfig.extra;

startCrashReports({ dsn: sentryDsn });
registerRootComponent(
  createApp({ ...deviceParts, apiUrl, identityProvider: buildGoogleProvider(google) }),
);
