import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { spawnExpo } from './expoCli.js';
import { exitOnSetupError, getDevDatabaseUrl } from './postgres.js';
import { loadSampleData } from './sampleData/loadSampleData.js';
import { startBackend } from './startBackend.js';

const APP_PORT = Number(process.env.APP_PORT ?? 8081);
const API_PORT = Number(process.env.PORT ?? 4000);

function getLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress =
    process.env.HOST ??
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!lanAddress) throw new Error('No LAN address was found. Connect to a network or set HOST.');
  return lanAddress;
}

const TARGETS = {
  browser: () => ({
    host: '127.0.0.1',
    appLinkPrefix: `http://localhost:${APP_PORT}/`,
    expoArguments: ['--web', '--localhost'],
    instruction: `Open http://localhost:${APP_PORT}. Use a private window for a second person.`,
  }),
  phone: (host = getLanAddress()) => ({
    host,
    appLinkPrefix: `exp://${host}:${APP_PORT}/--/`,
    expoArguments: ['--lan'],
    instruction: `Open exp://${host}:${APP_PORT} in Expo Go. Anyone on this network can sign in.`,
  }),
};

const targetName = process.argv[2];
const { host, appLinkPrefix, expoArguments, instruction } = TARGETS[targetName]();

console.log('Preparing the database. The first run also loads places and sample data.');
const backend = await startBackend({
  databaseUrl: getDevDatabaseUrl(),
  host,
  port: API_PORT,
  appLinkPrefix,
}).catch(exitOnSetupError);
if (!(await backend.db('users').first('id'))) await loadSampleData(backend);
console.log(`\nManita's API is at ${backend.url}\n${instruction}\n`);

const expo = spawnExpo(
  `dev/${targetName}`,
  ['start', '--port', String(APP_PORT), ...expoArguments],
  {
    EXPO_PUBLIC_API_URL: backend.url,
    EXPO_PUBLIC_PROVIDER_URL: backend.providerUrl,
  },
);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));

const [exitCode] = await once(expo, 'exit');
await backend.stop();
process.exitCode = exitCode ?? 0;
