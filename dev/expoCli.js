import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { resolveProjectPath } from './projectPath.js';

const EXPO_CLI_PATH = fileURLToPath(import.meta.resolve('expo/bin/cli'));

// Nothing here needs Expo's servers, its desktop debugger or a browser that it opens itself.
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export function spawnExpo(workspacePath, expoArguments, environment) {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    cwd: resolveProjectPath(workspacePath),
    env: { ...EXPO_ENVIRONMENT, ...process.env, ...environment },
    stdio: 'inherit',
  });
}

/** Builds a workspace's minified bundles into `outputDirectory`, which must be inside it. */
export async function exportApp(workspacePath, outputDirectory, expoArguments) {
  const expo = spawnExpo(workspacePath, [
    'export',
    '--output-dir',
    outputDirectory,
    ...expoArguments,
  ]);
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo export of ${workspacePath} exited with ${exitCode}`);
}
