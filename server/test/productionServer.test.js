import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { createInterface } from 'node:readline';
import { test } from 'node:test';
import { createApiClient } from '@manita/dev/apiClient.js';
import { LOCAL_CLIENT_ID } from '@manita/dev/localClientId.js';
import { dropDatabase, ensureDatabase } from '@manita/dev/postgres.js';
import { createTemporaryDatabaseUrl } from '@manita/dev/temporaryDatabase.js';
import { range, retry } from 'es-toolkit';
import { assertError } from './support/assertions.js';
import { sendConcurrently } from './support/requests.js';
import { resolveServerScript, runScript } from './support/runScript.js';
import { startTestBackend } from './support/testBackend.js';

const backend = await startTestBackend();

/** Runs `npm start`'s script, and resolves once it listens. */
async function startProductionServer(testContext, databaseUrl = backend.databaseUrl) {
  const env = {
    DATABASE_URL: databaseUrl,
    GOOGLE_CLIENT_IDS: LOCAL_CLIENT_ID,
    HOST: '127.0.0.1',
    PORT: '0',
  };
  const child = spawn(process.execPath, [resolveServerScript('index.js')], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const logLines = createInterface({ input: child.stdout });

  async function stopServer() {
    child.kill('SIGTERM');
    const [exitCode] = await exit;
    return exitCode;
  }
  testContext.after(stopServer);

  const [firstLine] = await Promise.race([once(logLines, 'line'), exit]);
  return { url: `http://127.0.0.1:${JSON.parse(firstLine).port}`, logLines, stop: stopServer };
}

test('each missing setting is named', async () => {
  const { exitCode, stderr } = await runScript('index.js', { env: {} });
  assert.equal(exitCode, 1);
  assert.match(stderr, /DATABASE_URL is missing[^]*GOOGLE_CLIENT_IDS is missing/);
});

test('a token from the local provider is refused', async (testContext) => {
  const { url } = await startProductionServer(testContext);
  const idToken = await backend.idTokenFor('ana');
  assertError(
    await createApiClient({ url }).request('post', '/auth/google', { idToken }),
    'unauthenticated',
  );
});

test('SIGTERM lets a request in progress finish', async (testContext) => {
  const { url, logLines, stop: stopServer } = await startProductionServer(testContext);
  const { token } = await backend.createMember();
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const request = sendHttpRequest(`${url}/me`, { method: 'PATCH', headers });
  await once(request, 'continue');

  const exitCode = stopServer();
  assert.match((await once(logLines, 'line'))[0], /draining/);
  const [response] = await once(request.end('{"bio":"Saved"}'), 'response');
  assert.deepEqual([response.resume().statusCode, await exitCode], [200, 0]);
});

test('the server recovers after losing every database connection', async (testContext) => {
  const databaseUrl = new URL(backend.databaseUrl);
  databaseUrl.searchParams.set('application_name', 'interrupted');
  const { url } = await startProductionServer(testContext, databaseUrl.href);
  const client = createApiClient({ url });
  await sendConcurrently(10, () => client.get('/health'));

  await backend.db.raw(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'interrupted'`);
  assert.deepEqual(await retry(() => client.get('/health'), { retries: 20, delay: 50 }), {
    status: 'ok',
  });
});

test('three processes can start at once on an empty database', async (testContext) => {
  const databaseUrl = createTemporaryDatabaseUrl();
  await ensureDatabase(databaseUrl);
  const startups = range(3).map(() => startProductionServer(testContext, databaseUrl));
  testContext.after(() => dropDatabase(databaseUrl));

  for (const { url } of await Promise.all(startups)) {
    assert.deepEqual(await createApiClient({ url }).get('/health'), { status: 'ok' });
  }
});
