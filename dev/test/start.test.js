import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { resolveProjectPath } from '../projectPath.js';

async function findClosedPort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

test('without PostgreSQL, `npm run dev` says what to set and hides the password', async () => {
  const env = {
    DATABASE_URL: `postgres://someone:hunter2@127.0.0.1:${await findClosedPort()}/manita`,
  };
  const { status, stderr } = spawnSync(
    process.execPath,
    [resolveProjectPath('dev/start.js'), 'browser'],
    { env, encoding: 'utf8' },
  );
  assert.equal(status, 1);
  assert.match(stderr, /Start PostgreSQL, or set DATABASE_URL/);
  assert.doesNotMatch(stderr, /hunter2|^\s+at /m);
});
