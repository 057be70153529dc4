import { createFakeBackend } from '@manita/dev/fake/createFakeBackend.js';
import { createMemberFactory } from '@manita/dev/fixtures/memberFactory.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createApp } from '../../App.js';
import { deviceParts } from '../../device/deviceParts.js';
import { navigationRef } from '../../navigation/navigationRef.js';
import { clearQueries } from '../../services/queries.js';
import { useTapGuardStore } from '../../stores/tapGuardStore.js';

export function createTestBackend() {
  const backend = createFakeBackend();
  return { ...backend, ...createMemberFactory(backend) };
}

function createAxiosAdapter(backend) {
  return async function sendToFake(config) {
    const token = config.headers.Authorization?.replace('Bearer ', '');
    const request = {
      method: config.method,
      path: config.url,
      token,
      body: config.data && JSON.parse(config.data),
    };
    const { status, body } = backend.handleRequest(request);
    const response = { status, data: body, headers: {}, config };
    if (status >= 400) throw Object.assign(new Error(body.code), { response, config });
    return response;
  };
}

/** Renders the app with the real device parts, signed in as `member` of the fake `backend`. */
export async function renderApp(backend, member) {
  clearQueries();
  await AsyncStorage.clear();
  await AsyncStorage.setItem(
    'manita.session',
    JSON.stringify({ state: { user: await member.get('/me'), userId: member.id }, version: 1 }),
  );

  const tokenStore = { read: async () => member.token, clear: jest.fn() };
  const App = createApp({
    ...deviceParts,
    tokenStore,
    apiUrl: '',
    apiAdapter: createAxiosAdapter(backend),
    createSocket: backend.createSocket,
  });
  render(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

export async function pressText(...names) {
  for (const name of names) {
    const [control] = await screen.findAllByText(name);
    await act(async () => fireEvent.press(control));
    await waitFor(() => expect(useTapGuardStore.getState().isActive).toBe(false));
  }
}

export async function typeInto(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export function setConnected(isConnected) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  return act(async () => listener({ isConnected, isInternetReachable: isConnected }));
}

export function setAppState(appState) {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  return act(async () => listeners.forEach(([_type, listener]) => listener(appState)));
}
