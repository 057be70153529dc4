import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { exportApp } from '@manita/dev/expoCli.js';
import { resolveProjectPath } from '@manita/dev/projectPath.js';
import { startTemporaryBackend } from '@manita/dev/temporaryDatabase.js';
import express from 'express';

const BUILD_DIRECTORY = resolveProjectPath('dev/browser/dist');

export function buildWebApp() {
  return exportApp('dev/browser', BUILD_DIRECTORY, ['--platform', 'web']);
}

/** Serves the minified browser build against a temporary backend, whose `appUrl` it adds. */
export async function startWebStack() {
  const app = express();
  const webServer = app.listen(0, '127.0.0.1');
  await once(webServer, 'listening');
  const appUrl = `http://127.0.0.1:${webServer.address().port}/`;
  const backend = await startTemporaryBackend({ appLinkPrefix: appUrl });

  const backendUrls = JSON.stringify({ apiUrl: backend.url, providerUrl: backend.providerUrl });
  const template = await readFile(join(BUILD_DIRECTORY, 'index.html'), 'utf8');
  const page = template.replace(
    '<head>',
    `<head><script>window.backendUrls = ${backendUrls}</script>`,
  );
  app.use(express.static(BUILD_DIRECTORY, { index: false }), (_request, response) =>
    response.send(page),
  );

  async function stopServers() {
    webServer.close().closeAllConnections();
    await backend.stop();
  }

  return { ...backend, appUrl, stop: stopServers };
}
