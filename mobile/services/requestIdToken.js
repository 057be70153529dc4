import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';

/** Runs the authorization code flow with PKCE. Returns null when the person backs out. */
export async function requestIdToken({ clientId, redirectUri, discovery }) {
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'profile'],
    prompt: Prompt.SelectAccount,
  });
  const result = await request.promptAsync(discovery);
  if (result.type === 'error') throw result.error;
  if (result.type !== 'success') return null;

  const extraParams = { code_verifier: request.codeVerifier };
  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code: result.params.code, extraParams },
    discovery,
  );
  return idToken;
}
