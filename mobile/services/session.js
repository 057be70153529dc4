import { createSession, deleteSession } from '../api/accountApi.js';
import { useDraftStore } from '../stores/draftStore.js';
import { useOutboxStore } from '../stores/outboxStore.js';
import { selectCommunity, usePreferenceStore } from '../stores/preferenceStore.js';
import { useSessionStore } from '../stores/sessionStore.js';
import { i18n, setLanguage } from './i18n.js';
import { platform } from './platform.js';
import { clearQueries } from './queries.js';
import { requestIdToken } from './requestIdToken.js';

function clearUnsentText() {
  useOutboxStore.setState({ messages: [] });
  useDraftStore.setState({ drafts: {} });
}

// Signing out, deleting the account and a 401 all end the session by clearing `token`.
useSessionStore.subscribe((session, previousSession) => {
  if (session.token || !previousSession.token) return;
  platform.tokenStore.clear();
  clearQueries();
});

export async function restoreSession() {
  // The iOS keychain outlives the app, so a token without a stored user is from an earlier install.
  if (useSessionStore.getState().user) {
    useSessionStore.setState({ token: await platform.tokenStore.read() });
  }
}

export async function signIn() {
  const idToken = await requestIdToken(platform.identityProvider);
  if (!idToken) return;

  const { token, user } = await createSession({ idToken, language: i18n.language });
  await platform.tokenStore.write(token);
  if (user.id !== useSessionStore.getState().userId) {
    clearUnsentText();
    clearQueries();
  }
  // English is the server's default, so only Spanish is known to be the account's own choice.
  if (!usePreferenceStore.getState().language && user.language === 'es') setLanguage('es');
  useSessionStore.setState({ token, user, userId: user.id });
}

export function forgetAccount() {
  useSessionStore.setState({ token: null, userId: null });
  clearUnsentText();
  selectCommunity(null);
}

export function signOut() {
  // Signing out must work offline. A session that the server was not told about expires unused.
  deleteSession(useSessionStore.getState().token).catch(() => {});
  forgetAccount();
}
