import { Platform } from 'react-native';

const GOOGLE_DISCOVERY = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** `settings` holds `{ clientId, redirectUri }` for each platform, from app.config.js. */
export function buildGoogleProvider(settings) {
  return { ...settings[Platform.OS], discovery: GOOGLE_DISCOVERY };
}
