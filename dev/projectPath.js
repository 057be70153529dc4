import { fileURLToPath } from 'node:url';

export function resolveProjectPath(relativePath) {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}
