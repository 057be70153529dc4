import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export function resolveServerScript(relativePath) {
  return fileURLToPath(new URL(`../../${relativePath}`, import.meta.url));
}

/** Runs a script under server/ with only `env` as its environment. */
export function runScript(relativePath, { env, args = [] }) {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [resolveServerScript(relativePath), ...args],
      { env },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}
