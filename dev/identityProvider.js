import { once } from 'node:events';
import express from 'express';
import { OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';
import { renderLoginPage } from './loginPage.js';
import { LOCAL_CLIENT_ID } from './localClientId.js';

/** Starts a local OpenID provider. It signs real tokens, for any name that is typed. */
export async function startIdentityProvider({ host }) {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('RS256');

  const namesByCode = new Map();
  const service = new OAuth2Service(issuer);
  service.on('beforeAuthorizeRedirect', ({ url }, request) => {
    namesByCode.set(url.searchParams.get('code'), request.query.name.trim());
  });
  service.on('beforeTokenSigning', (token, request) => {
    const name = namesByCode.get(request.body.code);
    Object.assign(token.payload, { sub: name, name });
  });

  const app = express();
  app.get('/authorize', (request, response, next) => {
    if (request.query.name?.trim()) next();
    else response.send(renderLoginPage(request.query));
  });
  app.use(service.requestHandler);

  const server = app.listen(0, host);
  await once(server, 'listening');
  issuer.url = `http://${host}:${server.address().port}`;

  function createIdToken(subject, claims) {
    return issuer.buildToken({
      scopesOrTransform: (_header, payload) =>
        Object.assign(payload, { sub: subject, aud: LOCAL_CLIENT_ID }, claims),
    });
  }

  async function stopProvider() {
    server.close().closeAllConnections();
    await once(server, 'close');
  }

  const verifierSettings = {
    issuers: [issuer.url],
    jwksUrl: `${issuer.url}/jwks`,
    audiences: [LOCAL_CLIENT_ID],
  };
  return { url: issuer.url, verifierSettings, createIdToken, stop: stopProvider };
}
