import { AppError, ERROR_STATUSES } from '@manita/rules/errors.js';
import { ACCOUNT_ROUTES } from './accountRoutes.js';
import { createChatEmitter } from './chatEmitter.js';
import { CHAT_ROUTES } from './chatRoutes.js';
import { COMMUNITY_ROUTES } from './communityRoutes.js';
import { FakeState } from './fakeState.js';
import { POST_ROUTES } from './postRoutes.js';

const ROUTES = { ...ACCOUNT_ROUTES, ...COMMUNITY_ROUTES, ...POST_ROUTES, ...CHAT_ROUTES };
const PUBLIC_PATHS = ['/health', '/auth/google'];
const ID_PATTERN = /[\da-f-]{36}/;

/** An in-memory stand-in for the main API calls and the chat socket. It decides through rules/. */
export function createFakeBackend() {
  const state = new FakeState();

  function runRoute({ method, path, token, body }) {
    const [pathname, queryString] = path.split('?');
    const route = ROUTES[`${method.toLowerCase()} ${pathname.replace(ID_PATTERN, ':id')}`];
    if (!route) throw new AppError('not_found');

    const user = state.users.find(({ id }) => id === token);
    if (!user && !PUBLIC_PATHS.includes(pathname)) throw new AppError('unauthenticated');

    const query = Object.fromEntries(new URLSearchParams(queryString));
    return route(state, { user, query, body, id: ID_PATTERN.exec(pathname)?.[0] });
  }

  /** Takes `{ method, path, token, body }`. Both directions pass through JSON, as on the wire. */
  function handleRequest(request) {
    try {
      return {
        status: 200,
        body: JSON.parse(JSON.stringify(runRoute(JSON.parse(JSON.stringify(request))))),
      };
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      return { status: ERROR_STATUSES[error.code], body: { code: error.code, ...error.details } };
    }
  }

  return {
    url: '',
    handleRequest,
    idTokenFor: (subject) => subject,
    createSocket: createChatEmitter(state),
  };
}
