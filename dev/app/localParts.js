import { makeRedirectUri } from 'expo-auth-session';
import { LOCAL_CLIENT_ID } from '../localClientId.js';
import { createLocalPushService } from './localPushService.js';

const URLS_FROM_ENVIRONMENT = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  providerUrl: process.env.EXPO_PUBLIC_PROVIDER_URL,
};

/** The platform parts that connect the app to a backend from `startBackend`. */
export function createLocalParts({ apiUrl, providerUrl } = URLS_FROM_ENVIRONMENT) {
  return {
    apiUrl,
    pushService: createLocalPushService(),
    identityProvider: {
      clientId: LOCAL_CLIENT_ID,
      redirectUri: makeRedirectUri({ scheme: 'manita', path: 'oauthredirect' }),
      discovery: {
        authorizationEndpoint: `${providerUrl}/authorize`,
        tokenEndpoint: `${providerUrl}/token`,
      },
    },
  };
}
