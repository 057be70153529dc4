import { waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { platform } from '../services/platform.js';
import { clearQueries, refreshQuery, setQueryData } from '../services/queries.js';
import { getCachedData } from '../stores/cacheStore.js';
import { useSessionStore } from '../stores/sessionStore.js';

let requests;

beforeEach(() => {
  requests = [];
  platform.apiAdapter = (config) =>
    new Promise((resolve, reject) => {
      requests.push({
        reply: (data) => resolve({ status: 200, data }),
        fail: (status) => reject({ config, response: status && { status, data: {} } }),
      });
    });
  clearQueries();
});

/** Starts a refresh. `reply` and `fail` end its request, and resolve once the cache is updated. */
async function startRefresh(url) {
  const requestIndex = requests.length;
  const refresh = refreshQuery(url);
  await waitFor(() => expect(requests).toHaveLength(requestIndex + 1));
  const settleWith = (methodName) => (value) => {
    requests[requestIndex][methodName](value);
    return refresh;
  };
  return { reply: settleWith('reply'), fail: settleWith('fail') };
}

const buildList = (firstId, lastId, nextCursor) => ({
  items: range(firstId, lastId + 1).map((id) => ({ id })),
  nextCursor,
});

test('a slow read does not undo a later write', async () => {
  const refresh = await startRefresh('/posts/1');
  setQueryData('/posts/1', { status: 'completed' });
  await refresh.reply({ status: 'done_pending' });
  expect(getCachedData('/posts/1')).toEqual({ status: 'completed' });
});

test('a response that arrives after sign-out is dropped', async () => {
  const refresh = await startRefresh('/wallet');
  clearQueries();
  await refresh.reply({ balance: 3 });
  expect(getCachedData('/wallet')).toBeUndefined();
});

test.each([
  ['a timeout', undefined, { id: 1 }],
  ['a 503', 503, { id: 1 }],
  ['a 403', 403, undefined],
])('after %s the cache holds what is still allowed', async (_name, status, expected) => {
  setQueryData('/posts/1', { id: 1 });
  await (await startRefresh('/posts/1')).fail(status);
  expect(getCachedData('/posts/1')).toEqual(expected);
});

test("a previous session's 401 does not end the current session", async () => {
  useSessionStore.setState({ token: 'previous' });
  const refresh = await startRefresh('/me');
  useSessionStore.setState({ token: 'current' });
  await refresh.fail(401);
  expect(useSessionStore.getState().token).toBe('current');
});

test('refreshing a long list keeps the pages beyond the first hundred items', async () => {
  setQueryData('/wallet', buildList(1, 150, 'after-150'));
  await (await startRefresh('/wallet')).reply(buildList(0, 99, 'after-99'));
  expect(getCachedData('/wallet')).toEqual(buildList(0, 150, 'after-150'));
});
