import { AppError } from '@manita/rules/errors.js';
import { createRemoteJWKSet, decodeJwt, errors, jwtVerify } from 'jose';

export const GOOGLE_PROVIDER = {
  issuers: ['https://accounts.google.com', 'accounts.google.com'],
  jwksUrl: 'https://www.googleapis.com/oauth2/v3/certs',
};

// jose reports a failed key download with these codes, or with the fetch error itself.
const KEY_DOWNLOAD_ERROR_CODES = ['ERR_JOSE_GENERIC', 'ERR_JWKS_TIMEOUT', 'ERR_JWKS_INVALID'];

/** Creates a function that checks an ID token's signature, issuer, audience and expiry. */
export function createIdentityVerifier({ issuers, jwksUrl, audiences }) {
  const keySet = createRemoteJWKSet(new URL(jwksUrl));
  const options = {
    issuer: issuers,
    audience: audiences,
    algorithms: ['RS256'],
    requiredClaims: ['sub', 'exp'],
  };

  return async function verifyIdToken(idToken) {
    try {
      // Checked before the signature too, so that a foreign token causes no key download.
      if (!issuers.includes(decodeJwt(idToken).iss)) throw new errors.JWTInvalid('unknown issuer');
      const { payload } = await jwtVerify(idToken, keySet, options);
      return { subject: payload.sub, name: payload.name };
    } catch (error) {
      const isTokenError =
        error instanceof errors.JOSEError && !KEY_DOWNLOAD_ERROR_CODES.includes(error.code);
      throw new AppError(isTokenError ? 'unauthenticated' : 'unavailable');
    }
  };
}
