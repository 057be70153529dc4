import { render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { platform } from '../services/platform.js';
import { pressText } from './support/renderApp.js';

import '../index.js';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(async () => ({ type: 'cancel' })),
}));
jest.mock('expo-constants', () => {
  Object.assign(process.env, {
    API_URL: 'http://127.0.0.1',
    GOOGLE_IOS_CLIENT_ID: 'ios-client',
    GOOGLE_ANDROID_CLIENT_ID: 'android-client',
  });
  return {
    ...jest.requireActual('expo-constants'),
    __esModule: true,
    default: { expoConfig: require('../app.config.js').default },
  };
});

const [[App]] = registerRootComponent.mock.calls;

// Answers the health probe without a network.
platform.apiAdapter = async () => ({ status: 200 });

test('the production entry renders Sign-in', async () => {
  render(<App />);
  expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
});

test("signing in opens Google with this platform's client id, PKCE and the app's redirect", async () => {
  render(<App />);
  await pressText('Continue with Google');
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());

  const [endpoint, query] = openAuthSessionAsync.mock.lastCall[0].split('?');
  expect(endpoint).toBe('https://accounts.google.com/o/oauth2/v2/auth');
  expect(Object.fromEntries(new URLSearchParams(query))).toMatchObject({
    client_id: `${Platform.OS}-client`,
    redirect_uri: 'app.manita:/oauthredirect',
    response_type: 'code',
    code_challenge_method: 'S256',
  });
});
